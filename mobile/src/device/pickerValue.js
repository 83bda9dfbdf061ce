// The native pickers run in GMT, so the phone's time zone cannot shift a date or skip a time.
export const PICKER_TIME_ZONE = 'GMT';

/** `value` is YYYY-MM-DD when `mode` is 'date', and HH:mm when it is 'time'. */
export function parsePickerValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode, date) {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}
