import { DAY_MS } from '@lingban/domain/dates';

const STORAGE_KEY = 'lingban.clockEventQueue';
const SYNCED_RETENTION_MS = 3 * DAY_MS;
// A later position says nothing about where the tap was made.
const POSITION_TIMEOUT_MS = 30_000;
const RETRYABLE_STATUSES = [401, 408, 429];

// An error without the API's `code` came from a proxy or a captive portal, so it is not a refusal.
function isRefusal({ status, code }) {
  return Boolean(code) && status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

/** A settled entry keeps neither the token nor the position. */
function settleEntry({ userId, event: { id, kind, at, gigTaskId } }, outcome) {
  return { userId, event: { id, kind, at, gigTaskId }, ...outcome };
}

function assignToken(entries, userId, token) {
  return entries.map(entry =>
    entry.userId === userId && entry.status === 'queued' ? { ...entry, token } : entry,
  );
}

/**
 * The device's clock events for all of its users. An entry is `{ userId, token, event, status, isLocating }`, with
 * the status queued, synced or refused. `onChange(entries)` is called after each change has been stored.
 */
export function createClockEventQueue({ storage, clock, onChange }) {
  let lastUpdate = Promise.resolve();
  let publishedText = '[]';
  let currentFlush = null;
  let isFlushRequested = false;

  function applyPositionTimeout(entry) {
    const hasTimedOut = Math.abs(clock.getTime() - new Date(entry.event.at)) > POSITION_TIMEOUT_MS;
    return entry.isLocating && hasTimedOut ? { ...entry, isLocating: false } : entry;
  }

  // Updates run one at a time, and each reads storage first, so a failed read or write overwrites nothing.
  function updateEntries(transform) {
    const update = lastUpdate.then(async () => {
      const storedText = (await storage.getItem(STORAGE_KEY)) ?? '[]';
      const entries = transform(JSON.parse(storedText).map(applyPositionTimeout));
      const text = JSON.stringify(entries);
      if (text !== storedText) {
        await storage.setItem(STORAGE_KEY, text);
      }
      if (text !== publishedText) {
        publishedText = text;
        onChange(entries);
      }
      return entries;
    });
    lastUpdate = update.catch(() => {});
    return update;
  }

  function replaceEntry(eventId, transform) {
    return updateEntries(entries =>
      entries.map(entry => (entry.event.id === eventId ? transform(entry) : entry)),
    );
  }

  function isExpired({ status, event }) {
    return status === 'synced' && clock.getTime() - new Date(event.at) > SYNCED_RETENTION_MS;
  }

  /** Resolves once the event is stored. With `isLocating`, it is sent after addPosition or POSITION_TIMEOUT_MS. */
  function enqueueEvent({ userId, token, event, isLocating }) {
    return updateEntries(entries =>
      assignToken(
        [...entries.filter(entry => !isExpired(entry)), { userId, event, status: 'queued', isLocating }],
        userId,
        token,
      ),
    );
  }

  /** `position` is null without a fix. */
  function addPosition(eventId, position) {
    return replaceEntry(eventId, entry =>
      entry.isLocating ? { ...entry, isLocating: false, event: { ...entry.event, ...position } } : entry,
    );
  }

  function renewToken(userId, token) {
    return updateEntries(entries => assignToken(entries, userId, token));
  }

  function dismissRefusal(eventId) {
    return updateEntries(entries =>
      entries.filter(({ event, status }) => event.id !== eventId || status !== 'refused'),
    );
  }

  /** Resolves to whether the server accepted or refused the event. */
  async function sendEntry({ token, event }, postEvent) {
    let outcome;
    try {
      const { id, reviewReason, reviewStatus } = await postEvent(token, {
        ...event,
        sentAt: clock.getTime().toISOString(),
      });
      outcome = id === event.id && { status: 'synced', reviewReason, reviewStatus };
    } catch (error) {
      outcome = isRefusal(error) && { status: 'refused', refusalMessage: error.serverMessage };
      if (error.status === 401) {
        await updateEntries(entries =>
          entries.map(entry => (entry.token === token ? { ...entry, token: null } : entry)),
        );
      }
    }
    if (outcome) {
      await replaceEntry(event.id, entry => settleEntry(entry, outcome));
    }
    return Boolean(outcome);
  }

  // An unsent event holds back the same user's later events, which keeps their order.
  async function sendQueuedEntries(postEvent) {
    const blockedUserIds = new Set();
    for (const entry of await updateEntries(entries => entries)) {
      const isSendable = entry.status === 'queued' && entry.token && !blockedUserIds.has(entry.userId);
      if (isSendable && (entry.isLocating || !(await sendEntry(entry, postEvent)))) {
        blockedUserIds.add(entry.userId);
      }
    }
  }

  async function runFlushes(postEvent) {
    try {
      while (isFlushRequested) {
        isFlushRequested = false;
        await sendQueuedEntries(postEvent);
      }
    } finally {
      currentFlush = null;
    }
  }

  /** Sends the queued events through `postEvent(token, body)`. A call during a flush adds one more pass to it. */
  function flushQueue(postEvent) {
    isFlushRequested = true;
    currentFlush ??= runFlushes(postEvent);
    return currentFlush;
  }

  return { enqueueEvent, addPosition, renewToken, dismissRefusal, flushQueue };
}
