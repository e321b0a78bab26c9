/** Returns the `[dottedKey, text]` pairs of a nested translation object. */
export function flattenTexts(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenTexts(value, `${keyPrefix}${key}.`),
  );
}
