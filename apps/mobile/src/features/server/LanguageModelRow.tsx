import type { LanguageModelStatus } from '@shop/core/api/languageModel';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { LANGUAGE_MODEL_STATE_DESCRIPTIONS } from './languageModelStatus.ts';
import { ServiceStatusRow } from './ServiceStatusRow.tsx';

export function LanguageModelRow({ status }: { status: LanguageModelStatus }): ReactElement {
  const { state, modelName } = status;
  return (
    <ServiceStatusRow
      icon={Cpu}
      iconTone="neutral"
      title="Local AI model"
      detail={modelName ?? undefined}
      command={state === 'model_missing' ? `ollama pull ${modelName ?? 'MODEL'}` : undefined}
      {...LANGUAGE_MODEL_STATE_DESCRIPTIONS[state]}
    />
  );
}
