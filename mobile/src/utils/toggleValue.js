export function toggleValue(values, value) {
  return values.includes(value) ? values.filter(candidate => candidate !== value) : [...values, value];
}
