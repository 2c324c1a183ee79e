import { Parser } from 'htmlparser2';

const HIDDEN_TAGS = new Set(['script', 'style', 'title']);
const PARAGRAPH_TAGS = new Set('p h1 h2 h3 h4 h5 h6 ul ol dl table blockquote hr'.split(' '));
const LINE_TAGS = new Set(['br', 'div', 'li', 'dt', 'dd', 'tr', 'section']);
// Unlike `\s+`, this does not replace every single space with itself.
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g;

/** Keeps the text, paragraphs and list items of a description. Link addresses and images are dropped. */
export function convertHtmlToText(html: string): string {
  const lines: string[] = [];
  let line = '';
  let linePrefix = '';
  let isHidden = false;

  function breakLine(tag: string): void {
    const isParagraph = PARAGRAPH_TAGS.has(tag);
    if (!isParagraph && !LINE_TAGS.has(tag)) return;
    const text = line.replace(IRREGULAR_SPACE_PATTERN, ' ').trim();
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
      isHidden = HIDDEN_TAGS.has(tag);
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
