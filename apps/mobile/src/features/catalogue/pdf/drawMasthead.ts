import { sumBy } from 'es-toolkit/math';
import type { PDFImage, PDFPage } from 'pdf-lib';
import type { DrawingContext } from './DrawingContext.ts';
import { COLORS, MARGIN, PAGE_WIDTH, TEXT_STYLES } from './pdfStyles.ts';
import { drawBox, drawPhoto, drawQrCode, type Frame } from './shapes.ts';

const HEIGHT = 184;
const GAP = 20;
const PHOTO_SIZE = 76;
const PHOTO_RING_WIDTH = 1.5;
const QR_SIZE = 88;
const QR_PADDING = 13;
const QR_CARD_WIDTH = QR_SIZE + 2 * QR_PADDING;

function drawShopPhoto(page: PDFPage, photo: PDFImage): void {
  const createCircle = (size: number): Frame => ({
    left: MARGIN + (PHOTO_SIZE - size) / 2,
    top: (HEIGHT - size) / 2,
    width: size,
    height: size,
    radius: size / 2,
  });
  drawBox(page, createCircle(PHOTO_SIZE), COLORS.mastheadText);
  drawPhoto(page, photo, createCircle(PHOTO_SIZE - 2 * PHOTO_RING_WIDTH));
}

function drawQrCard({ catalogue, messages, flow, typesetter }: DrawingContext, link: string): void {
  const captionWidth = QR_CARD_WIDTH - QR_PADDING;
  const captions = [
    typesetter.wrapText(messages.orderOnSignal, TEXT_STYLES.qrCaption, captionWidth),
    typesetter.wrapText(catalogue.username ?? '', TEXT_STYLES.caption, captionWidth),
  ];
  const height = QR_CARD_WIDTH + sumBy(captions, (caption) => caption.height) + 5;
  const left = PAGE_WIDTH - MARGIN - QR_CARD_WIDTH;
  const top = (HEIGHT - height) / 2;
  drawBox(flow.page, { left, top, width: QR_CARD_WIDTH, height, radius: 10 }, COLORS.paper);
  drawQrCode(flow.page, link, { left: left + QR_PADDING, top: top + QR_PADDING, width: QR_SIZE });
  typesetter.drawParagraphs(flow.page, captions, {
    x: left + QR_CARD_WIDTH / 2,
    top: top + QR_CARD_WIDTH - 4,
    anchor: 'center',
  });
}

/** Draws the band at the top of the first page: photo, date, name, about line and QR code. */
export function drawMasthead(context: DrawingContext, date: Date): void {
  const { catalogue, messages, flow, typesetter } = context;
  drawBox(flow.page, { left: 0, top: 0, width: PAGE_WIDTH, height: HEIGHT }, COLORS.masthead);
  if (catalogue.link !== null) drawQrCard(context, catalogue.link);
  const photo = context.getPhoto(catalogue.photoId);
  if (photo) drawShopPhoto(flow.page, photo);

  const left = MARGIN + (photo ? PHOTO_SIZE + GAP : 0);
  const width = PAGE_WIDTH - MARGIN - left - (catalogue.link === null ? 0 : QR_CARD_WIDTH + GAP);
  const month = date.toLocaleDateString(catalogue.language, { month: 'long', year: 'numeric' });
  const title = typesetter.wrapText(catalogue.title, TEXT_STYLES.title, width);
  const paragraphs = [
    typesetter.wrapText(
      `${messages.catalogue} · ${month}`.toUpperCase(),
      TEXT_STYLES.overline,
      width,
    ),
    title.lines.length > 1
      ? typesetter.wrapText(catalogue.title, TEXT_STYLES.longTitle, width, 3)
      : title,
    typesetter.wrapText(catalogue.about, TEXT_STYLES.about, width, 4),
  ];
  const textHeight = sumBy(paragraphs, (paragraph) => paragraph.height);
  typesetter.drawParagraphs(flow.page, paragraphs, { x: left, top: (HEIGHT - textHeight) / 2 });
  flow.top = HEIGHT + 24;
}
