/** Returns what cancelling `request` means: "withdrawal", "reversal" of a decision, or null if it cannot be cancelled. */
export function getCancellationKind({ status, isAutomatic }) {
  if (status === 'pending') {
    return isAutomatic ? null : 'withdrawal';
  }
  return status === 'approved' || (status === 'rejected' && isAutomatic) ? 'reversal' : null;
}
