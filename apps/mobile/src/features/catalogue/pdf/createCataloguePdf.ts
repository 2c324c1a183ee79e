import type { Catalogue } from '@shop/core/catalogue/buildCatalogue';
import { getCatalogueMessages } from '@shop/core/messages/catalogue/getCatalogueMessages';
import { formatMoney } from '@shop/core/money/formatMoney';
import { PDFDocument, type PDFImage, type PDFPage } from 'pdf-lib';
import { embedJpeg } from '../../documents/embedJpeg.ts';
import { drawDelivery } from './drawDelivery.ts';
import type { DrawingContext } from './DrawingContext.ts';
import { drawMasthead } from './drawMasthead.ts';
import { drawSection } from './drawSection.ts';
import { PageFlow } from './PageFlow.ts';
import { CONTENT_BOTTOM, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from './pdfStyles.ts';
import { drawRule } from './shapes.ts';
import { Typesetter } from './Typesetter.ts';

export interface CataloguePdf {
  bytes: Uint8Array;
  pageCount: number;
  /** Characters that the fonts lack. Each is printed as its base letter or as `?`. */
  missingCharacters: string[];
}

/** Writes the currency's code in place of a symbol that the fonts lack, such as `₹`. */
function formatPrintablePrice(
  priceMinor: number,
  { currency, language }: Catalogue,
  typesetter: Typesetter,
): string {
  const text = formatMoney(priceMinor, currency, language);
  return typesetter.isPrintable(text) ? text : `${text.replace(/^\D+|\D+$/g, '')} ${currency}`;
}

function drawFooters({ catalogue, messages, typesetter }: DrawingContext, pages: PDFPage[]): void {
  const contact = catalogue.username && `${messages.orderOnSignal} · ${catalogue.username}`;
  const text = [catalogue.title, contact].filter(Boolean).join(' · ');
  const label = typesetter.wrapText(text, TEXT_STYLES.caption, CONTENT_WIDTH - 50, 1);
  const [right, top] = [MARGIN + CONTENT_WIDTH, CONTENT_BOTTOM + 22];
  for (const [pageIndex, page] of pages.entries()) {
    const pageNumber = typesetter.wrapText(
      `${pageIndex + 1} / ${pages.length}`,
      TEXT_STYLES.caption,
    );
    drawRule(page, MARGIN, right, top - 7);
    typesetter.drawParagraphs(page, [label], { x: MARGIN, top });
    typesetter.drawParagraphs(page, [pageNumber], { x: right, top, anchor: 'right' });
  }
}

export async function createCataloguePdf(
  catalogue: Catalogue,
  jpegByPhotoId: ReadonlyMap<string, Uint8Array>,
): Promise<CataloguePdf> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(catalogue.title);
  pdf.setLanguage(catalogue.language);

  const photoById = new Map<string, PDFImage>();
  for (const [photoId, jpeg] of jpegByPhotoId) photoById.set(photoId, await embedJpeg(pdf, jpeg));
  const typesetter = new Typesetter(pdf);
  const context: DrawingContext = {
    catalogue,
    typesetter,
    messages: getCatalogueMessages(catalogue.language),
    flow: new PageFlow(pdf),
    getPhoto: (photoId) => photoById.get(photoId ?? ''),
    formatPrice: (priceMinor) => formatPrintablePrice(priceMinor, catalogue, typesetter),
  };

  drawMasthead(context, new Date());
  for (const section of catalogue.sections) drawSection(context, section);
  drawDelivery(context);
  drawFooters(context, pdf.getPages());

  return {
    bytes: await pdf.save(),
    pageCount: pdf.getPageCount(),
    missingCharacters: [...typesetter.missingCharacters],
  };
}
