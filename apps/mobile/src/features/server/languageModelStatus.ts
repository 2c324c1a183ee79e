import type { LanguageModelStatus } from '@shop/core/api/languageModel';
import type { ServerStatus } from '@shop/core/api/status';
import type { BadgeProps } from '../../ui/Badge.tsx';

export const LANGUAGE_MODEL_STATE_DESCRIPTIONS: Record<
  LanguageModelStatus['state'],
  { badge: BadgeProps; advice: string }
> = {
  off: {
    badge: { label: 'Off', tone: 'neutral' },
    advice:
      'Customers can order without it. For help with unusual messages, install Ollama on your computer and start the shop server with SHOP_MODEL_NAME set.',
  },
  loading: {
    badge: { label: 'Loading', tone: 'info' },
    advice: 'This can take a minute. Customers can order meanwhile.',
  },
  ready: {
    badge: { label: 'Ready', tone: 'success' },
    advice: 'Helps with unusual messages. It runs on your computer, not in the cloud.',
  },
  unreachable: {
    badge: { label: 'Not running', tone: 'attention' },
    advice: 'Start Ollama or llama.cpp on your computer. Customers can still order.',
  },
  model_missing: {
    badge: { label: 'Not installed', tone: 'attention' },
    advice:
      'Customers can still order. Set SHOP_MODEL_NAME to a model that you have, or download this one on your computer:',
  },
  cloud_refused: {
    badge: { label: 'Not used', tone: 'attention' },
    advice:
      'This model runs in the cloud, so the shop sends it nothing. Set SHOP_MODEL_NAME to a model that runs on your computer.',
  },
  failing: {
    badge: { label: 'Not answering', tone: 'attention' },
    advice:
      'Its last answer was too slow or unusable. If this keeps happening, try a smaller model. Customers can still order.',
  },
};

export function hasLanguageModelProblem({ languageModel }: ServerStatus): boolean {
  return LANGUAGE_MODEL_STATE_DESCRIPTIONS[languageModel.state].badge.tone === 'attention';
}
