import { PageSizes, rgb, StandardFonts, type RGB } from 'pdf-lib';

/** All lengths are in points. */
export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
export const MARGIN = 46;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 62;

function createColor(hex: number): RGB {
  return rgb((hex >> 16) / 255, ((hex >> 8) & 0xff) / 255, (hex & 0xff) / 255);
}

/** Paper has one appearance, so these do not follow the app's theme. */
export const COLORS = {
  paper: createColor(0xffffff),
  panel: createColor(0xf5f5f1),
  rule: createColor(0xdcded7),
  text: createColor(0x151a18),
  textSecondary: createColor(0x5c6561),
  accent: createColor(0x0b6b53),
  accentFill: createColor(0xddf1e9),
  critical: createColor(0xa3231a),
  masthead: createColor(0x0c3b30),
  mastheadText: createColor(0xc5dfd6),
  mastheadHighlight: createColor(0x7be8c2),
};

export interface TextStyle {
  font: StandardFonts;
  size: number;
  lineHeight: number;
  color: RGB;
}

// The standard fonts cover the six languages. Embedding a font takes seconds on a phone.
const { Helvetica, HelveticaBold, TimesRoman } = StandardFonts;

export const TEXT_STYLES = {
  overline: { font: HelveticaBold, size: 8.5, lineHeight: 18, color: COLORS.mastheadHighlight },
  title: { font: TimesRoman, size: 38, lineHeight: 44, color: COLORS.paper },
  longTitle: { font: TimesRoman, size: 24, lineHeight: 27, color: COLORS.paper },
  about: { font: Helvetica, size: 11, lineHeight: 15, color: COLORS.mastheadText },
  qrCaption: { font: HelveticaBold, size: 8.5, lineHeight: 11, color: COLORS.masthead },
  heading: { font: TimesRoman, size: 20, lineHeight: 26, color: COLORS.masthead },
  monogram: { font: TimesRoman, size: 28, lineHeight: 28, color: COLORS.accent },
  name: { font: HelveticaBold, size: 11, lineHeight: 14.5, color: COLORS.text },
  body: { font: Helvetica, size: 10.5, lineHeight: 14, color: COLORS.text },
  caption: { font: Helvetica, size: 9, lineHeight: 12, color: COLORS.textSecondary },
  price: { font: HelveticaBold, size: 11.5, lineHeight: 14, color: COLORS.accent },
  soldOut: { font: HelveticaBold, size: 8.5, lineHeight: 15.5, color: COLORS.critical },
} satisfies Record<string, TextStyle>;
