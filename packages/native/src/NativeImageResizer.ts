import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes an upright copy without the camera's metadata, with neither side above `maxSizePixels`. */
  resizeImage(imagePath: string, maxSizePixels: number, jpegPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShopImageResizer');
