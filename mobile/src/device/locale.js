export function getLanguageTag() {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
