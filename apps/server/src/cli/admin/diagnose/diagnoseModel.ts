import type { LanguageModelStatus } from '@shop/core/api/languageModel';
import { createLocalModel } from '../../../adapters/local-model/createLocalModel.ts';
import { getLanguageModelStatus, type LanguageModel } from '../../../chat/model/LanguageModel.ts';
import { MINUTE_MS } from '../../../runtime/Clock.ts';
import { CommandError } from '../../../runtime/errors.ts';
import type { Finding } from './Finding.ts';

const subject = 'Model';

const FINDING_BY_STATE: Record<LanguageModelStatus['state'], Omit<Finding, 'subject'>> = {
  off: { summary: 'None is set up; the chat works without one' },
  ready: { summary: 'Ready' },
  loading: { summary: 'Still loading', remedy: 'Wait a minute, then run this command again.' },
  unreachable: {
    summary: 'The model server does not answer',
    remedy: 'Start it, or correct SHOP_MODEL_URL.',
  },
  model_missing: {
    summary: 'The model server does not have this model',
    remedy: 'Download the model, or correct SHOP_MODEL_NAME.',
  },
  cloud_refused: {
    summary: 'It runs in the cloud, so the shop does not use it',
    remedy: 'Set SHOP_MODEL_NAME to a model that runs on this computer.',
  },
  failing: {
    summary: 'It gives no usable answers',
    remedy: 'Restart the model server, or choose a smaller model.',
  },
};

async function probeModel(languageModel: LanguageModel | undefined): Promise<Finding> {
  await languageModel?.refreshStatus(AbortSignal.timeout(MINUTE_MS));
  const { state, modelName } = getLanguageModelStatus({ languageModel });
  const { summary, remedy } = FINDING_BY_STATE[state];
  return { subject, summary: modelName ? `${summary} (${modelName})` : summary, remedy };
}

export async function diagnoseModel(environment: NodeJS.ProcessEnv): Promise<Finding> {
  try {
    return await probeModel(createLocalModel(environment));
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    return {
      subject,
      summary: 'The server does not start with its settings',
      remedy: error.message,
    };
  }
}
