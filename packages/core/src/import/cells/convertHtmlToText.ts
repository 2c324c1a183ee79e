import { Parser } from 'htmlparser2';

const HIDDEN_TAG_PATTERN = /^(?:script|style|title)$/;
const PARAGRAPH_TAG_PATTERN = /^(?:p|h[1-6]|ul|ol|dl|table|blockquote|hr)$/;
const LINE_TAG_PATTERN = /^(?:br|div|li|dt|dd|tr|section)$/;

/** Keeps the text, paragraphs and list items of a description. Link addresses and images are dropped. */
export function convertHtmlToText(html: string): string {
  const lines: string[] = [];
  let line = '';
  let linePrefix = '';
  let isHidden = false;

  function breakLine(tag: string): void {
    const isParagraph = PARAGRAPH_TAG_PATTERN.test(tag);
    if (!isParagraph && !LINE_TAG_PATTERN.test(tag)) return;
    const text = line.replace(/\s+/g, ' ').trim();
    line = '';
    if (text !== '') {
      lines.push(linePrefix + text);
      linePrefix = '';
    }
    if (isParagraph && lines.at(-1)) lines.push('');
  }

  new Parser({
    onopentagname(tag) {
      breakLine(tag);
      isHidden = HIDDEN_TAG_PATTERN.test(tag);
      if (tag === 'li') linePrefix = '• ';
      if (tag === 'td' || tag === 'th') line += ' ';
    },
    ontext(text) {
      if (!isHidden) line += text;
    },
    onclosetag(tag) {
      breakLine(tag);
      isHidden = false;
      if (tag === 'li') linePrefix = '';
    },
  }).end(html);
  breakLine('br');
  return lines.join('\n').trim();
}
