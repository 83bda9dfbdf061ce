export function getTime() {
  return new Date();
}
