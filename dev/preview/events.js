// Events between the side panel and the app's frame: scans, links, notifications and shared text.
const CHANNEL_NAME = 'lingban.preview';

export function publishEvent(type, payload) {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage({ type, payload });
  channel.close();
}

/** Calls `listener(payload)` for every event of `type`. Returns the unsubscribe function. */
export function watchEvents(type, listener) {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.addEventListener('message', ({ data }) => {
    if (data.type === type) {
      listener(data.payload);
    }
  });
  return () => channel.close();
}
