import { concatTransformationMatrix, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const PRODUCTS_BY_CATEGORY = {
  'Essential oils': [
    ['Lavender oil', 1250, 'Steam distilled in small batches'],
    ['Peppermint oil', 990, 'Cool and sharp'],
    ['Cedarwood oil', 1100, 'Warm, dry and woody'],
    ['Sweet orange oil', 875, 'Cold pressed from the peel'],
    ['Frankincense resin oil', 12400, 'From wild harvested resin'],
  ],
  'Balms and creams': [
    ['Arnica balm', 1800, 'For tired hands and feet'],
    ['Calendula salve', 1550, 'Made with our own flowers'],
    ['Beeswax lip balm', 425, 'Unscented'],
    ['Shea hand cream', 1395, 'Rich and quick to absorb'],
    ['Night repair cream', 3200, 'With rosehip and oat'],
  ],
  'Herbal teas': [
    ['Chamomile flowers', 650, 'Whole dried heads'],
    ['Nettle leaf', 540, 'Picked in spring'],
    ['Lemon verbena', 720, 'Bright and fragrant'],
    ['Winter spice blend', 810, 'Ginger, clove and cinnamon'],
    ['Rooibos with honeybush', 695, 'Free of caffeine'],
  ],
  'Home goods': [
    ['Soy wax candle', 2200, 'Burns for forty hours'],
    ['Ceramic burner', 2850, 'Thrown by hand'],
    ['Linen eye pillow', 1675, 'Filled with flax seed'],
    ['Reed diffuser', 2400, 'Lasts about three months'],
    ['Gift wrap', 300, 'Recycled paper and twine'],
  ],
};

const PRODUCTS = Object.entries(PRODUCTS_BY_CATEGORY).flatMap(([category, products]) =>
  products.map(([name, priceMinor, description]) => ({ name, priceMinor, description, category })),
);

function formatPrice({ priceMinor }) {
  return (priceMinor / 100).toFixed(2);
}

async function createSheet(fontName, boldFontName, skewDegrees) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  const [regularFont, boldFont] = [fontName, boldFontName].map((name) =>
    pdf.embedStandardFont(name),
  );
  const [sin, cos] = [Math.sin, Math.cos].map((getRatio) =>
    getRatio((skewDegrees * Math.PI) / 180),
  );
  page.pushOperators(concatTransformationMatrix(cos, sin, -sin, cos, 420 * sin, -300 * sin));
  return {
    pdf,
    measureText: (text, size = 12) => regularFont.widthOfTextAtSize(text, size),
    drawText(text, x, top, { size = 12, isBold = false, isRightAligned = false } = {}) {
      const font = isBold ? boldFont : regularFont;
      const left = isRightAligned ? x - font.widthOfTextAtSize(text, size) : x;
      page.drawText(text, { x: left, y: 842 - top, size, font });
    },
    drawRule(top) {
      const y = 842 - top;
      page.drawLine({
        start: { x: 55, y },
        end: { x: 540, y },
        thickness: 0.5,
        color: rgb(0.8, 0.8, 0.8),
      });
    },
  };
}

function drawTable({ drawText, drawRule }) {
  drawText('Wholesale price list', 60, 70, { size: 20, isBold: true });
  const drawRow = ([code, name, stock, price], top, isBold = false) => {
    drawText(code, 60, top, { isBold });
    drawText(name, 140, top, { isBold });
    drawText(stock, 420, top, { isBold, isRightAligned: true });
    drawText(price, 535, top, { isBold, isRightAligned: true });
    drawRule(top + 9);
  };
  drawRow(['Code', 'Product', 'Stock', 'Unit price'], 115, true);
  return PRODUCTS.map((product, index) => {
    const stock = 12 + index * 3;
    drawRow(
      [`FF-${200 + index}`, product.name, String(stock), `$${formatPrice(product)}`],
      142 + index * 27,
    );
    return { name: product.name, priceMinor: product.priceMinor, stock };
  });
}

function drawSections({ drawText }, drawProduct) {
  drawText('Fern and Field', 70, 70, { size: 26, isBold: true });
  return PRODUCTS.map((product, index) => {
    const top = 140 + index * 22 + Math.floor(index / 5) * 44;
    if (index % 5 === 0) drawText(product.category, 70, top - 25, { size: 16, isBold: true });
    drawProduct(product, top);
    return { name: product.name, priceMinor: product.priceMinor, category: product.category };
  });
}

function drawDottedLeaders(sheet) {
  return drawSections(sheet, (product, top) => {
    const price = `$${formatPrice(product)}`;
    const dotCount = (440 - sheet.measureText(product.name + price)) / sheet.measureText('.');
    sheet.drawText(`${product.name} ${'.'.repeat(dotCount)}`, 70, top);
    sheet.drawText(price, 520, top, { isRightAligned: true });
  });
}

function drawDecimalCommaList(sheet) {
  return drawSections(sheet, (product, top) => {
    sheet.drawText(product.name, 70, top);
    sheet.drawText(formatPrice(product).replace('.', ','), 480, top, { isRightAligned: true });
  });
}

function drawWrappedNames({ drawText, measureText }) {
  let top = 60;
  return PRODUCTS.map((product, index) => {
    const name =
      index % 2 === 0
        ? `${product.name} in a refillable amber glass jar with a Bamboo lid`
        : product.name;
    const lines = [''];
    for (const word of name.split(' ')) {
      if (measureText(lines.at(-1) + word) > 240) lines.push('');
      lines[lines.length - 1] += `${word} `;
    }
    // The price is level with the first line in one half of the list, and with the last in the other.
    drawText(formatPrice(product), 450, index < 10 ? top : top + (lines.length - 1) * 15, {
      isRightAligned: true,
    });
    lines.forEach((line, lineIndex) => drawText(line, 70, top + lineIndex * 15));
    top += lines.length * 15 + 10;
    return { name, priceMinor: product.priceMinor };
  });
}

function drawTwoColumnMenu({ drawText }) {
  drawText('The Apothecary Menu', 180, 70, { size: 24, isBold: true });
  return PRODUCTS.map((product, index) => {
    const left = index < 10 ? 50 : 320;
    // The right column is offset, so that its lines are not level with those of the left.
    const top = (index < 10 ? 150 : 157) + (index % 10) * 38 + (index % 10 < 5 ? 0 : 45);
    if (index % 5 === 0) drawText(product.category, left, top - 28, { size: 16, isBold: true });
    drawText(product.name, left, top, { isBold: true });
    drawText(formatPrice(product), left + 225, top, { isRightAligned: true });
    drawText(product.description, left, top + 14, { size: 10 });
    return product;
  });
}

const SANS_SERIF = [StandardFonts.Helvetica, StandardFonts.HelveticaBold];
const SERIF = [StandardFonts.TimesRoman, StandardFonts.TimesRomanBold];

export const PRICE_LIST_LAYOUTS = {
  table: { drawPage: drawTable, fonts: SANS_SERIF, skewDegrees: 0 },
  dottedLeaders: { drawPage: drawDottedLeaders, fonts: SERIF, skewDegrees: 0 },
  wrappedNames: { drawPage: drawWrappedNames, fonts: SANS_SERIF, skewDegrees: 0 },
  twoColumnMenu: { drawPage: drawTwoColumnMenu, fonts: SERIF, skewDegrees: 0 },
  skewedSections: { drawPage: drawDecimalCommaList, fonts: SANS_SERIF, skewDegrees: 2.5 },
};

/** Returns a one-page PDF of 20 products, and the rows that an import of it should give. */
export async function renderPriceList({ drawPage, fonts, skewDegrees }) {
  const sheet = await createSheet(...fonts, skewDegrees);
  const expectedRows = drawPage(sheet);
  return { pdfBytes: await sheet.pdf.save(), expectedRows };
}
