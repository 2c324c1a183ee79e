import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import type { CatalogueMessages } from '@shop/core/messages/catalogue/getCatalogueMessages';
import type { PDFImage } from 'pdf-lib';
import type { PageFlow } from './PageFlow.ts';
import type { Typesetter } from './Typesetter.ts';

export interface DrawingContext {
  catalogue: Catalogue;
  messages: CatalogueMessages;
  flow: PageFlow;
  typesetter: Typesetter;
  getPhoto: (photoId: string | null) => PDFImage | undefined;
  formatPrice: (priceMinor: number) => string;
}
