/** Joins the parts of a subtitle, and leaves out the empty ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
