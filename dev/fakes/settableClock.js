/** A clock that runs on from the instant passed to `setTime`. */
export function createSettableClock() {
  let offsetMs = 0;

  function getTime() {
    return new Date(Date.now() + offsetMs);
  }

  function setTime(instant) {
    offsetMs = new Date(instant).getTime() - Date.now();
  }

  return { getTime, setTime };
}
