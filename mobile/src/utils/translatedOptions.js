/** Returns select options whose labels are the texts `<keyPrefix>.<value>`. */
export function buildTranslatedOptions(t, keyPrefix, values) {
  return values.map(value => ({ value, label: t(`${keyPrefix}.${value}`) }));
}
