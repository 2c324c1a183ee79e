import type { CatalogueItem, CatalogueSection } from '@shop/core/catalogue/buildCatalogue';
import { chunk } from 'es-toolkit/array';
import type { DrawingContext } from './DrawingContext.ts';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from './pdfStyles.ts';
import { drawBox, drawPhoto, drawRule } from './shapes.ts';
import type { Paragraph } from './Typesetter.ts';

const COLUMN_GAP = 26;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const ROW_GAP = 15;
const HEADING_GAP = 11;
const TILE_SIZE = 66;
const TILE_GAP = 12;
const TEXT_GAP = 3;
const MAX_DESCRIPTION_LINE_COUNT = 3;

interface ItemLayout {
  item: CatalogueItem;
  name: Paragraph;
  description: Paragraph;
  /** The distance from the item's left edge to its text; zero when it has no tile. */
  textOffset: number;
  height: number;
}

function layOutItem(
  { typesetter }: DrawingContext,
  item: CatalogueItem,
  hasTile: boolean,
): ItemLayout {
  const textOffset = hasTile ? TILE_SIZE + TILE_GAP : 0;
  const textWidth = COLUMN_WIDTH - textOffset;
  const name = typesetter.wrapText(item.name, TEXT_STYLES.name, textWidth);
  const description = typesetter.wrapText(
    item.description,
    TEXT_STYLES.caption,
    textWidth,
    MAX_DESCRIPTION_LINE_COUNT,
  );
  const textHeight = name.height + description.height + TEXT_STYLES.price.lineHeight + 2 * TEXT_GAP;
  return {
    item,
    name,
    description,
    textOffset,
    height: Math.max(textHeight, hasTile ? TILE_SIZE : 0),
  };
}

function drawTile(
  { flow, typesetter, getPhoto }: DrawingContext,
  { item, name }: ItemLayout,
  left: number,
): void {
  const frame = { left, top: flow.top, width: TILE_SIZE, height: TILE_SIZE, radius: 9 };
  const photo = getPhoto(item.photoId);
  if (photo) return drawPhoto(flow.page, photo, frame);

  drawBox(flow.page, frame, COLORS.accentFill);
  const initial = typesetter.wrapText(name.lines[0]?.charAt(0) ?? '', TEXT_STYLES.monogram);
  const top = flow.top + (TILE_SIZE - initial.height) / 2;
  typesetter.drawParagraphs(flow.page, [initial], {
    x: left + TILE_SIZE / 2,
    top,
    anchor: 'center',
  });
}

function drawItem(context: DrawingContext, layout: ItemLayout, left: number): void {
  const { flow, typesetter, messages, formatPrice } = context;
  const { item, name, description, textOffset } = layout;
  if (textOffset > 0) drawTile(context, layout, left);

  const x = left + textOffset;
  typesetter.drawParagraphs(flow.page, [name, description], { x, top: flow.top + TEXT_GAP });
  const top = flow.top + name.height + description.height + 2 * TEXT_GAP;
  const price = typesetter.wrapText(formatPrice(item.priceMinor), TEXT_STYLES.price);
  typesetter.drawParagraphs(flow.page, [price], { x, top });
  if (item.isSoldOut) {
    const label = typesetter.wrapText(messages.soldOut, TEXT_STYLES.soldOut);
    typesetter.drawParagraphs(flow.page, [label], { x: x + price.width + 8, top });
  }
}

function drawHeading({ flow, typesetter }: DrawingContext, heading: Paragraph): void {
  typesetter.drawParagraphs(flow.page, [heading], { x: MARGIN, top: flow.top });
  drawRule(
    flow.page,
    MARGIN + heading.width + HEADING_GAP,
    MARGIN + CONTENT_WIDTH,
    flow.top + heading.height / 2 + 2,
  );
  flow.top += heading.height + HEADING_GAP;
}

/** Draws a category in two columns. Its heading stays with the first row and repeats on a new page. */
export function drawSection(context: DrawingContext, { title, items }: CatalogueSection): void {
  const { flow, typesetter, getPhoto } = context;
  const heading = typesetter.wrapText(title, TEXT_STYLES.heading, CONTENT_WIDTH - HEADING_GAP);
  const hasTiles = items.some(({ photoId }) => getPhoto(photoId));
  const rows = chunk(
    items.map((item) => layOutItem(context, item, hasTiles)),
    2,
  );

  for (const [rowIndex, row] of rows.entries()) {
    const rowHeight = Math.max(...row.map(({ height }) => height));
    const headingHeight = rowIndex === 0 ? heading.height + HEADING_GAP : 0;
    const isNewPage = flow.breakPageIfFull(headingHeight + rowHeight);
    if (rowIndex === 0 || isNewPage) drawHeading(context, heading);
    row.forEach((layout, columnIndex) =>
      drawItem(context, layout, MARGIN + columnIndex * (COLUMN_WIDTH + COLUMN_GAP)),
    );
    flow.top += rowHeight + ROW_GAP;
  }
  flow.top += HEADING_GAP;
}
