/** Matches a label that is `name`, or starts with `name` and a comma. */
export function createLabelPattern(name: string): RegExp {
  const escapedName = name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(`^${escapedName}(,|$)`);
}
