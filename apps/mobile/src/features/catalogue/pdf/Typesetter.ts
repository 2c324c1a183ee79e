import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { deburr } from 'es-toolkit/string';
import { StandardFonts, type PDFDocument, type PDFFont, type PDFPage } from 'pdf-lib';
import { PAGE_HEIGHT, type TextStyle } from './pdfStyles.ts';

// Half the height of a capital letter, as a fraction of the font size.
const BASELINE_OFFSET = 0.35;
// Soft hyphens, joiners and emoji variation selectors have no glyph of their own.
const FORMAT_CHARACTER_PATTERN = /\u00ad|[\u200b-\u200f]|\ufe0f/g;

/** Text that is wrapped and ready to draw. */
export interface Paragraph {
  lines: string[];
  style: TextStyle;
  width: number;
  height: number;
}

interface Position {
  x: number;
  top: number;
  /** The part of each line that is at `x`. */
  anchor?: keyof typeof WIDTH_FRACTION_BY_ANCHOR;
}

const WIDTH_FRACTION_BY_ANCHOR = { left: 0, center: 0.5, right: 1 };

interface LoadedFont {
  font: PDFFont;
  measureCharacter: (character: string) => number;
}

/** Wraps and draws the text of one document, and records the characters that its fonts lack. */
export class Typesetter {
  readonly missingCharacters = new Set<string>();
  private readonly loadFont: (name: StandardFonts) => LoadedFont;
  private readonly supportedCharacters: Set<string>;

  constructor(pdf: PDFDocument) {
    this.loadFont = memoize((name: StandardFonts) => {
      const font = pdf.embedStandardFont(name);
      // pdf-lib measures a whole string with kerning, but draws it without.
      return {
        font,
        measureCharacter: memoize((character: string) => font.widthOfTextAtSize(character, 1)),
      };
    });
    const codePoints = this.loadFont(StandardFonts.Helvetica).font.getCharacterSet();
    this.supportedCharacters = new Set(String.fromCodePoint(...codePoints));
  }

  isPrintable(text: string): boolean {
    return [...text].every(
      (character) => this.supportedCharacters.has(character) || /\s/.test(character),
    );
  }

  /** Ends the last line with an ellipsis when `text` needs more than `maxLineCount`. */
  wrapText(
    text: string,
    style: TextStyle,
    maxWidth = Infinity,
    maxLineCount = Infinity,
  ): Paragraph {
    const lines: string[] = [];
    let remainder = this.replaceMissingCharacters(text);
    while (remainder !== '' && lines.length < maxLineCount) {
      const line = this.takeLine(remainder, style, maxWidth);
      const isTruncated = line !== remainder && lines.length === maxLineCount - 1;
      lines.push(isTruncated ? `${this.takeLine(line, style, maxWidth - style.size)}…` : line);
      remainder = remainder.slice(line.length).trimStart();
    }
    const width = Math.max(0, ...lines.map((line) => this.measureText(line, style)));
    return { lines, style, width, height: lines.length * style.lineHeight };
  }

  /** Draws paragraphs one under another. */
  drawParagraphs(
    page: PDFPage,
    paragraphs: Paragraph[],
    { x, top, anchor = 'left' }: Position,
  ): void {
    let lineTop = top;
    for (const { lines, style } of paragraphs) {
      for (const line of lines) {
        page.drawText(line, {
          ...style,
          font: this.loadFont(style.font).font,
          x: x - this.measureText(line, style) * WIDTH_FRACTION_BY_ANCHOR[anchor],
          y: PAGE_HEIGHT - lineTop - style.lineHeight / 2 - style.size * BASELINE_OFFSET,
        });
        lineTop += style.lineHeight;
      }
    }
  }

  private measureText(text: string, style: TextStyle): number {
    const { measureCharacter } = this.loadFont(style.font);
    return sumBy([...text], (character) => measureCharacter(character)) * style.size;
  }

  /** Returns the start of `text` that fits, ending at a space unless one word is too long. */
  private takeLine(text: string, style: TextStyle, maxWidth: number): string {
    const { measureCharacter } = this.loadFont(style.font);
    let width = 0;
    for (let index = 0; index < text.length; index++) {
      width += measureCharacter(text.charAt(index)) * style.size;
      if (width > maxWidth && index > 0) {
        const spaceIndex = text.lastIndexOf(' ', index);
        return text.slice(0, spaceIndex > 0 ? spaceIndex : index);
      }
    }
    return text;
  }

  /** Replaces `ł` with `l`, and a character without such a base letter with `?`. */
  private replaceMissingCharacters(text: string): string {
    const line = text
      .normalize('NFC')
      .replace(FORMAT_CHARACTER_PATTERN, '')
      .replace(/[ \t\r\n]+/g, ' ')
      .trim();
    return line.replace(/[^ -~]/gu, (character) => {
      if (/\s/.test(character)) return '\u00a0';
      if (this.isPrintable(character)) return character;
      this.missingCharacters.add(character);
      const baseLetter = deburr(character.normalize('NFKC'));
      return baseLetter !== '' && this.isPrintable(baseLetter) ? baseLetter : '?';
    });
  }
}
