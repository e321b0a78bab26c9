import { normalizeLine } from '../textInput';

/** Longer values are cut before any pattern runs on them, which bounds the cost per value. */
export const MAX_TEXT_LENGTH = 1000;

const WHITESPACE_RUN = /\s+/g;
const WORD_SEPARATOR = /[\s!-/:-@[-`{-~®™©·•–—…’“”«»]+/;

export function normalizePageText(text: string): string {
  return normalizeLine(text.trim().slice(0, MAX_TEXT_LENGTH).replace(WHITESPACE_RUN, ' '));
}

export function splitWords(text: string): string[] {
  return text.slice(0, MAX_TEXT_LENGTH).toLowerCase().split(WORD_SEPARATOR).filter(Boolean);
}

/** Returns the highest Dice coefficient, from 0 to 1, of the words of `text` and of a reference. */
export function calculateSimilarity(text: string, references: string[]): number {
  const words = new Set(splitWords(text));
  if (words.size === 0) return 0;
  const coefficients = references.map((reference) => {
    const referenceWords = [...new Set(splitWords(reference))];
    const sharedCount = referenceWords.filter((word) => words.has(word)).length;
    return (2 * sharedCount) / (words.size + referenceWords.length);
  });
  return Math.max(0, ...coefficients);
}
