import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { DrawingContext } from './DrawingContext.ts';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from './pdfStyles.ts';
import { drawBox, drawRule } from './shapes.ts';

const PADDING = 18;
const ROW_PADDING = 6;
const NAME_WIDTH = 350;
// This many options fit on one page even when every name wraps.
const MAX_PANEL_OPTION_COUNT = 12;

export function drawDelivery({
  catalogue,
  messages,
  flow,
  typesetter,
  formatPrice,
}: DrawingContext): void {
  const [left, right] = [MARGIN + PADDING, MARGIN + CONTENT_WIDTH - PADDING];
  const heading = typesetter.wrapText(messages.delivery, TEXT_STYLES.heading);
  const rows = catalogue.deliveryOptions.map(({ name, priceMinor }) => ({
    name: typesetter.wrapText(name, TEXT_STYLES.body, NAME_WIDTH),
    price: typesetter.wrapText(
      priceMinor === 0 ? messages.free : formatPrice(priceMinor),
      TEXT_STYLES.price,
    ),
  }));

  for (const panelRows of chunk(rows, MAX_PANEL_OPTION_COUNT)) {
    const rowsHeight = sumBy(panelRows, ({ name }) => name.height + 2 * ROW_PADDING);
    const height = PADDING + heading.height + rowsHeight + ROW_PADDING;
    flow.breakPageIfFull(height);
    drawBox(
      flow.page,
      { left: MARGIN, top: flow.top, width: CONTENT_WIDTH, height, radius: 12 },
      COLORS.panel,
    );
    typesetter.drawParagraphs(flow.page, [heading], {
      x: left,
      top: flow.top + PADDING - ROW_PADDING,
    });
    let top = flow.top + PADDING + heading.height;
    for (const { name, price } of panelRows) {
      drawRule(flow.page, left, right, top);
      typesetter.drawParagraphs(flow.page, [name], { x: left, top: top + ROW_PADDING });
      typesetter.drawParagraphs(flow.page, [price], {
        x: right,
        top: top + ROW_PADDING,
        anchor: 'right',
      });
      top += name.height + 2 * ROW_PADDING;
    }
    flow.top += height + PADDING;
  }
}
