import type { TurboModule } from 'react-native';
import type { OnDeviceLanguageModel } from '../onDeviceAi.ts';

/** The part of the `NativeAppleLLM` module of @react-native-ai/apple that the app calls. */
export interface AppleLlmModule extends TurboModule {
  isAvailable(): boolean;
  generateText(
    messages: { role: 'system' | 'user'; content: string }[],
    options: { schema: object; temperature: number },
  ): Promise<{ type: string; text?: string }[]>;
}

export function createAppleLanguageModel(appleLlm: AppleLlmModule): OnDeviceLanguageModel {
  return {
    isAvailable: () => appleLlm.isAvailable(),
    async generateJson({ instructions, prompt, schema }) {
      const parts = await appleLlm.generateText(
        [
          { role: 'system', content: instructions },
          { role: 'user', content: prompt },
        ],
        { schema, temperature: 0 },
      );
      const text = parts.find((part) => part.type === 'text')?.text;
      if (text === undefined) {
        throw new Error(`Language model returned no text part: partCount=${parts.length}`);
      }
      return text;
    },
  };
}
