// Decides what happens to an attempt after a provider's result. The actions are:
//   succeed  the payee has the money
//   accept   the provider is processing the transfer
//   send     send the same transfer number
//   fail     show the payment as failed; the attempt stays open
//   close    the attempt can no longer pay, so a replacement may start
//   return   the bank sent a succeeded transfer back
//   expire   stop counting the unanswered sends, which can no longer arrive
//   wait     query again later
import { MINUTE_MS } from '../dates.js';

/** How long a request that got no answer may still reach the provider. */
export const SEND_EXPIRY_MS = 10 * MINUTE_MS;
const MAX_UNANSWERED_SEND_COUNT = 10;

/** Whether `result` is the provider's own statement about the transfer. */
export function isProviderAnswer(result) {
  return !['unknown', 'unreachable'].includes(result.outcome);
}

function hasSendInFlight({ unansweredSendCount, lastSentAt }, instant) {
  return unansweredSendCount > 0 && instant - lastSentAt < SEND_EXPIRY_MS;
}

/** `attempt.unansweredSendCount` no longer includes this send if it was answered. */
export function decideAfterSend(attempt, result) {
  switch (result.outcome) {
    case 'succeeded':
      return 'succeed';
    case 'processing':
      return 'accept';
    case 'failed':
      return attempt.unansweredSendCount === 0 ? 'close' : 'fail';
    case 'refused':
    case 'unreachable':
      return attempt.isAccepted ? 'wait' : 'fail';
    default:
      return 'wait';
  }
}

function decideAfterFailure(attempt, queriedAt) {
  if (!hasSendInFlight(attempt, queriedAt)) {
    return 'close';
  }
  return attempt.retry ? 'wait' : 'fail';
}

// `reasonDetail` is the unlisted error code of the last response. A timeout has none, so it stays pending.
function hasPersistentError({ unansweredSendCount, reasonDetail }) {
  return unansweredSendCount >= MAX_UNANSWERED_SEND_COUNT && Boolean(reasonDetail);
}

function decideAfterNotFound(attempt, queriedAt) {
  // "Not found" contradicts the provider's earlier answer, so it confirms nothing.
  if (attempt.isAccepted) {
    return 'wait';
  }
  if (attempt.retry === 'new_destination') {
    return hasSendInFlight(attempt, queriedAt) ? 'wait' : 'close';
  }
  if (attempt.paymentStatus === 'failed') {
    return hasSendInFlight(attempt, queriedAt) ? 'wait' : 'expire';
  }
  return !attempt.retry && hasPersistentError(attempt) ? 'fail' : 'send';
}

// A merchant whose credentials were revoked cannot query, and must still be able to pay another way.
function decideAfterRefusedQuery(attempt) {
  if (attempt.retry === 'new_destination' && attempt.unansweredSendCount === 0 && !attempt.isAccepted) {
    return 'close';
  }
  return attempt.retry ? 'fail' : 'wait';
}

/**
 * `attempt.retry` is "same_destination" or "new_destination" while a retry is queued, else null.
 * `queriedAt` is an instant before the query was sent.
 */
export function decideAfterQuery(attempt, result, queriedAt) {
  if (attempt.state === 'succeeded') {
    return result.outcome === 'failed' ? 'return' : 'wait';
  }
  switch (result.outcome) {
    case 'succeeded':
      return 'succeed';
    case 'processing':
      // WeChat Pay returns the confirmation package only in the response to a send.
      return result.isAwaitingPayee && !attempt.wechatPackageInfo ? 'send' : 'accept';
    case 'failed':
      return decideAfterFailure(attempt, queriedAt);
    case 'not_found':
      return decideAfterNotFound(attempt, queriedAt);
    case 'refused':
      return decideAfterRefusedQuery(attempt);
    case 'unreachable':
      return attempt.retry ? 'fail' : 'wait';
    default:
      return 'wait';
  }
}
