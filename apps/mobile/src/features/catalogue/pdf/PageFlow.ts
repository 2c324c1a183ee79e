import type { PDFDocument, PDFPage } from 'pdf-lib';
import { CONTENT_BOTTOM, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from './pdfStyles.ts';

/** The position at which the next content goes. */
export class PageFlow {
  page: PDFPage;
  top = 0;
  private readonly pdf: PDFDocument;

  constructor(pdf: PDFDocument) {
    this.pdf = pdf;
    this.page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  }

  /** Starts a new page unless `height` fits on this one, and returns whether it did. */
  breakPageIfFull(height: number): boolean {
    if (this.top + height <= CONTENT_BOTTOM) return false;
    this.page = this.pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    this.top = MARGIN;
    return true;
  }
}
