import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** One word, with its bounds in pixels from the top left corner of the upright image. */
export type WordBox = { text: string; left: number; top: number; width: number; height: number };

export interface Spec extends TurboModule {
  recognizeText(imagePath: string): Promise<WordBox[]>;
}

/** Null on Android, where the only available recognizer, ML Kit, sends usage analytics. */
export default TurboModuleRegistry.get<Spec>('ShopTextRecognizer');
