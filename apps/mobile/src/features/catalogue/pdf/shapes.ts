import {
  appendBezierCurve,
  clip,
  closePath,
  endPath,
  fill,
  lineTo,
  moveTo,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingColor,
  translate,
  type PDFImage,
  type PDFOperator,
  type PDFPage,
  type RGB,
} from 'pdf-lib';
import { encode } from 'uqr';
import { COLORS, PAGE_HEIGHT } from './pdfStyles.ts';

// A quarter circle's Bézier control points are this fraction of the radius away from the corner.
const CORNER_CONTROL_RATIO = 0.4477;

/** A rectangle measured from the top left corner of the page. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
  radius?: number;
}

function traceFrame({ left, top, width, height, radius = 0 }: Frame): PDFOperator[] {
  const [right, upper, lower] = [left + width, PAGE_HEIGHT - top, PAGE_HEIGHT - top - height];
  const inset = radius * CORNER_CONTROL_RATIO;
  return [
    moveTo(left + radius, upper),
    lineTo(right - radius, upper),
    appendBezierCurve(right - inset, upper, right, upper - inset, right, upper - radius),
    lineTo(right, lower + radius),
    appendBezierCurve(right, lower + inset, right - inset, lower, right - radius, lower),
    lineTo(left + radius, lower),
    appendBezierCurve(left + inset, lower, left, lower + inset, left, lower + radius),
    lineTo(left, upper - radius),
    appendBezierCurve(left, upper - inset, left + inset, upper, left + radius, upper),
    closePath(),
  ];
}

function fillPath(page: PDFPage, path: PDFOperator[], color: RGB): void {
  page.pushOperators(
    pushGraphicsState(),
    setFillingColor(color),
    ...path,
    fill(),
    popGraphicsState(),
  );
}

export function drawBox(page: PDFPage, frame: Frame, color: RGB): void {
  fillPath(page, traceFrame(frame), color);
}

export function drawRule(page: PDFPage, left: number, right: number, top: number): void {
  drawBox(page, { left, top, width: right - left, height: 0.6 }, COLORS.rule);
}

/** Fills a square frame with the centre of a photo. */
export function drawPhoto(page: PDFPage, image: PDFImage, frame: Frame): void {
  const { width, height } = image.scale(frame.width / Math.min(image.width, image.height));
  page.pushOperators(
    pushGraphicsState(),
    ...traceFrame(frame),
    clip(),
    endPath(),
    translate(frame.left + frame.width / 2, PAGE_HEIGHT - frame.top - frame.height / 2),
  );
  page.drawImage(image, { x: -width / 2, y: -height / 2, width, height });
  page.pushOperators(popGraphicsState());
}

/** The modules are one path, because separate squares leave hairlines between them when rasterized. */
export function drawQrCode(
  page: PDFPage,
  text: string,
  { left, top, width }: Omit<Frame, 'height'>,
): void {
  const { data, size } = encode(text, { ecc: 'M', border: 0 });
  const moduleSize = width / size;
  const modules = data.flatMap((row, y) =>
    row.flatMap((isDark, x) =>
      isDark
        ? rectangle(
            left + x * moduleSize,
            PAGE_HEIGHT - top - (y + 1) * moduleSize,
            moduleSize,
            moduleSize,
          )
        : [],
    ),
  );
  fillPath(page, modules, COLORS.masthead);
}
