import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Both methods reject when `pdfPath` is not a PDF or needs a password. */
export interface Spec extends TurboModule {
  countPages(pdfPath: string): Promise<number>;
  /**
   * Writes one page on white to `pngPath`, at the largest size with the page's proportions that fits
   * in `maxWidthPixels` by `maxHeightPixels`.
   */
  renderPage(
    pdfPath: string,
    pageIndex: number,
    maxWidthPixels: number,
    maxHeightPixels: number,
    pngPath: string,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShopPdfRenderer');
