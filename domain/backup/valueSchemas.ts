import * as v from 'valibot';

import { MAX_URL_LENGTH } from '../challenge';
import { countCodePoints } from '../textInput';

/** The round trip rejects other notations, and days that `Date` carries into the next month. */
function isTimestamp(text: string): boolean {
  return text.length === 'YYYY-MM-DDTHH:mm:ss.sssZ'.length && new Date(text).toJSON() === text;
}

export function areUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** Agrees with SQLite's `length()`, which counts code points and stops at a NUL. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.excludes('\0', 'must not contain NUL'),
    v.check((text) => text.trim() !== '', 'must not be blank'),
    v.check(
      (text) => countCodePoints(text) <= maxLength,
      `must have at most ${maxLength} code points`,
    ),
  );
}

export const idSchema = v.pipe(v.string(), v.uuid());

export const timestampSchema = v.pipe(
  v.string(),
  v.check(isTimestamp, 'must be an instant as YYYY-MM-DDTHH:mm:ss.sssZ'),
);

export const localDateSchema = v.pipe(
  v.string(),
  v.check((date) => isTimestamp(`${date}T00:00:00.000Z`), 'must be a date as YYYY-MM-DD'),
);

export const sourceUrlSchema = v.pipe(
  createTextSchema(MAX_URL_LENGTH),
  v.check((url) => /^https?:\/\//i.test(url) && URL.canParse(url), 'must be an http(s) URL'),
);
