export type TextErrorCode = 'empty' | 'too_long';

// Tab and line feed are excluded. SQLite's `length()` stops at the first NUL.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f]/g;
const ZERO_WIDTH_SPACES = /[\u200b\u2060\ufeff]/g;

export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(ZERO_WIDTH_SPACES, '')
    .trim();
}

export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/[ \n\t]+/g, ' ');
}

/** Counts as SQLite's `length()` does, where `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trimEnd();
}

export function validateRequiredText(
  normalizedText: string,
  maxLength: number,
): TextErrorCode | undefined {
  if (normalizedText === '') return 'empty';
  return countCodePoints(normalizedText) > maxLength ? 'too_long' : undefined;
}
