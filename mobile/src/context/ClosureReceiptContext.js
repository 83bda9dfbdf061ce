import { createContext, useContext } from 'react';

export const ClosureReceiptContext = createContext(null);

/** Returns `showReceipt(receipt)`. Closing ends the session, so the receipt is held above the session's screens. */
export function useShowClosureReceipt() {
  return useContext(ClosureReceiptContext);
}
