/** Returns a LIKE pattern that matches `text` literally, anywhere in a value. */
export function buildContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
