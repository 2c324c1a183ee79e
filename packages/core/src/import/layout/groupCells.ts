import { medianBy } from 'es-toolkit/math';
import { splitPriceText } from '../cells/parsePriceCell.ts';
import { getCenterY, getRight, mergeBoxes, type TextBox } from './TextBox.ts';

// In character widths. A monospace font puts one between words, and two or more between columns.
const MAX_WORD_GAP = 1.8;
// In text heights.
const MAX_VERTICAL_OFFSET = 0.55;

// Recognizers read parts of a dotted leader as letters, so the text between its first dots
// and the price is discarded.
const LEADER_PATTERN = /[.·•_]\s?[.·•_]|…|---/;
// A round bullet is also read as the letter `e` or `o`.
const BULLET_PATTERN = /^[•·▪●◦»«*+>–—eo-]$/;
const TRAILING_AMOUNT_PATTERN = /(?:(?:R?\$|[€£¥])\s?)?\d+(?:[.,]\d+)*(?:\s?[$€£])?$/;
const TRAILING_SEPARATOR_PATTERN = /[\s.·•:|–—-]+$/;

/** True for an amount with two decimals or a currency, which a count or a product code never has. */
export function isExplicitPrice(text: string): boolean {
  const priceText = splitPriceText(text);
  return priceText !== null && (priceText.currencyMarker !== '' || /[.,](?:\d\d|-)$/.test(text));
}

export function areOnSameLine(first: TextBox, second: TextBox): boolean {
  const offset = Math.abs(getCenterY(first) - getCenterY(second));
  return offset < MAX_VERTICAL_OFFSET * Math.max(first.height, second.height);
}

function getCharacterWidth({ width, text }: TextBox): number {
  return width / text.length;
}

function sliceBox(box: TextBox, startIndex: number, endIndex: number): TextBox {
  const characterWidth = getCharacterWidth(box);
  return {
    ...box,
    text: box.text.slice(startIndex, endIndex),
    left: box.left + startIndex * characterWidth,
    width: (endIndex - startIndex) * characterWidth,
  };
}

/** Returns the part of `words` between two indexes of their joined text, or nothing if it is empty. */
function slicePhrase(words: TextBox[], startIndex: number, endIndex: number): TextBox[] {
  let offset = 0;
  const parts = words.flatMap((word) => {
    const wordStart = Math.max(0, startIndex - offset);
    const wordEnd = Math.min(word.text.length, endIndex - offset);
    offset += word.text.length + 1;
    return wordStart < wordEnd ? sliceBox(word, wordStart, wordEnd) : [];
  });
  return parts.length > 0 ? [mergeBoxes(parts)] : [];
}

/** Splits `Rose water ..... 9.00` or `Rose water – $9` into its label and its price. */
function splitPhrase(words: TextBox[]): TextBox[] {
  const { text } = mergeBoxes(words);
  if (isExplicitPrice(text)) return [mergeBoxes(words)];
  const leaderIndex = text.search(LEADER_PATTERN);
  const amount = TRAILING_AMOUNT_PATTERN.exec(text);
  const priceIndex =
    amount && (leaderIndex !== -1 || isExplicitPrice(amount[0])) ? amount.index : text.length;
  const labelEnd = leaderIndex === -1 ? priceIndex : leaderIndex;
  const label =
    labelEnd === text.length
      ? text
      : text.slice(0, labelEnd).replace(TRAILING_SEPARATOR_PATTERN, '');
  return [...slicePhrase(words, 0, label.length), ...slicePhrase(words, priceIndex, text.length)];
}

function removeBullet(words: TextBox[]): TextBox[] {
  return words.length > 1 && BULLET_PATTERN.test(words[0]?.text ?? '') ? words.slice(1) : words;
}

/** True for a table border, and for a leader that was read as a word: it is long and flat. */
function isBorderOrLeader({ text, width, height }: TextBox, textHeight: number): boolean {
  return /^[|[\]\s]*$/.test(text) || (height < textHeight / 3 && width > textHeight * 1.5);
}

/** Joins adjacent words into cells, and drops leaders, table borders and noise. */
export function groupCells(words: TextBox[]): TextBox[] {
  const medianHeight = medianBy(words, (word) => word.height);
  const sortedWords = words
    .filter((word) => !isBorderOrLeader(word, medianHeight))
    .sort((first, second) => first.left - second.left);
  const medianCharacterWidth = medianBy(sortedWords, getCharacterWidth);
  const phrases: TextBox[][] = [];
  for (const word of sortedWords) {
    const phrase = phrases.find((candidate) => {
      const lastWord = candidate.at(-1) ?? word;
      const characterWidth = Math.min(getCharacterWidth(lastWord), getCharacterWidth(word));
      const maxGap = MAX_WORD_GAP * Math.max(medianCharacterWidth, characterWidth);
      return word.left - getRight(lastWord) < maxGap && areOnSameLine(lastWord, word);
    });
    if (phrase) phrase.push(word);
    else phrases.push([word]);
  }
  return phrases
    .map(removeBullet)
    .flatMap(splitPhrase)
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}
