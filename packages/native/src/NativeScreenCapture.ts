import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Hides the app in the app switcher. Android also blocks screenshots and recordings. */
  setCaptureBlocked(isBlocked: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShopScreenCapture');
