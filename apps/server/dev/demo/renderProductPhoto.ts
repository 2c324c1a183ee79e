import { Resvg } from '@resvg/resvg-js';
import type { DemoProduct, PackageShape } from './demoProducts.ts';

const CAP_COLOR = '#2b2f2d';
const LABEL_COLOR = '#fffdf7';

function drawRectangle(
  width: number,
  top: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${50 - width / 2}" y="${top}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawLabel(width: number, top: number, color: string): string {
  const leaf = `<path d="M45 ${top + 13}q0-9 10-9q0 9-10 9" fill="${color}"/>`;
  return drawRectangle(width, top, 17, 1, LABEL_COLOR) + leaf;
}

const DRAWING_BY_SHAPE: Record<PackageShape, (color: string) => string[]> = {
  dropper: (color) => [
    drawRectangle(10, 13, 16, 5, CAP_COLOR),
    drawRectangle(17, 26, 9, 2, CAP_COLOR),
    drawRectangle(34, 34, 51, 9, color),
    drawLabel(34, 53, color),
  ],
  jar: (color) => [
    drawRectangle(54, 44, 41, 9, color),
    drawRectangle(58, 32, 15, 4, CAP_COLOR),
    drawLabel(54, 57, color),
  ],
  spray: (color) => [
    drawRectangle(9, 11, 9, 2, LABEL_COLOR),
    drawRectangle(14, 19, 11, 2, CAP_COLOR),
    drawRectangle(28, 29, 56, 8, color),
    drawLabel(28, 52, color),
  ],
  pouch: (color) => [
    drawRectangle(46, 18, 67, 6, color),
    drawRectangle(46, 25, 2, 0, LABEL_COLOR),
    drawLabel(30, 48, color),
  ],
  bar: (color) => [
    drawRectangle(62, 43, 42, 9, color),
    drawRectangle(24, 42, 44, 1, LABEL_COLOR),
    drawLabel(24, 55, color),
  ],
};

/** Draws the product's package as a PNG. */
export function renderProductPhoto({ shape, hue }: Pick<DemoProduct, 'shape' | 'hue'>): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="480" height="480">
    <rect width="100" height="100" fill="hsl(${hue}, 62%, 90%)"/>
    <ellipse cx="50" cy="85" rx="30" ry="3" fill="hsl(${hue}, 40%, 80%)"/>
    ${DRAWING_BY_SHAPE[shape](`hsl(${hue}, 48%, 48%)`).join('')}
  </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
