import { createFakeDevice } from '../testing/fakeDevice';
import { createClockEventQueue } from './clockEventQueue';
import { ApiError } from './httpClient';

const CLOCK_IN_AT = '2026-03-02T00:50:00.000Z';

function startQueue(device = createFakeDevice()) {
  const onChange = jest.fn();
  const queue = createClockEventQueue({ ...device, onChange });
  return {
    ...queue,
    device,
    getEntries: () => onChange.mock.lastCall[0],
    addEvent: (id, userId = 'user-1', token = `token-of-${userId}`) =>
      queue.enqueueEvent({ userId, token, event: { id, kind: 'in', at: CLOCK_IN_AT, lat: 31, lng: 121 } }),
  };
}

/** Returns a `postEvent` that rejects once with each of `failures`, then accepts every event. */
function createServer(...failures) {
  const postEvent = jest.fn(async (token, { id }) => ({ id, reviewStatus: null, reviewReason: null }));
  failures.forEach(failure => postEvent.mockRejectedValueOnce(new ApiError(failure)));
  return postEvent;
}

function listRequests(postEvent) {
  return postEvent.mock.calls.map(([token, { id }]) => `${id} with ${token}`);
}

test('sends an event after a restart, with its original time and the time of sending', async () => {
  const { addEvent, device } = startQueue();
  await addEvent('first');
  const postEvent = createServer();

  await startQueue(device).flushQueue(postEvent);

  expect(postEvent.mock.lastCall[1]).toMatchObject({ at: CLOCK_IN_AT, sentAt: '2026-03-02T00:55:00.000Z' });
});

test.each([
  ['a lost response', { code: 'offline' }],
  ['a timeout', { code: 'timeout' }],
  ['a 500', { status: 500, code: 'internal_error' }],
  ['a 429', { status: 429, code: 'too_many_requests' }],
  ["a proxy's 403", { status: 403 }],
])('keeps the events and their order after %s', async (title, failure) => {
  const queue = startQueue();
  await Promise.all([queue.addEvent('first'), queue.addEvent('second')]);
  const postEvent = createServer(failure);

  await queue.flushQueue(postEvent);
  await queue.flushQueue(postEvent);

  expect(postEvent.mock.calls.map(([, event]) => event.id)).toEqual(['first', 'first', 'second']);
  expect(queue.getEntries().map(entry => entry.status)).toEqual(['synced', 'synced']);
});

test("keeps an event that a captive portal's page answered", async () => {
  const queue = startQueue();
  await queue.addEvent('first');

  await queue.flushQueue(async () => '<html>Sign in to the Wi-Fi</html>');

  expect(queue.getEntries()[0].status).toBe('queued');
});

test('waits with an expired token until the same user signs in again', async () => {
  const queue = startQueue();
  await queue.addEvent('first', 'user-1', 'expired-token');
  const postEvent = createServer({ status: 401, code: 'unauthenticated' });
  await queue.flushQueue(postEvent);
  await queue.renewToken('user-2', 'other-token');
  await queue.flushQueue(postEvent);

  await queue.renewToken('user-1', 'new-token');
  await queue.flushQueue(postEvent);

  expect(listRequests(postEvent)).toEqual(['first with expired-token', 'first with new-token']);
});

test("one user's failure does not hold back another user's events", async () => {
  const queue = startQueue();
  await queue.addEvent('first', 'user-1');
  await queue.addEvent('second', 'user-2');
  const postEvent = createServer({ status: 500 });

  await queue.flushQueue(postEvent);

  expect(listRequests(postEvent)).toEqual(['first with token-of-user-1', 'second with token-of-user-2']);
});

test('keeps a refused event with its reason, and sends the later ones', async () => {
  const queue = startQueue();
  await queue.addEvent('first');
  await queue.addEvent('second');

  await queue.flushQueue(createServer({ status: 403, code: 'forbidden', message: 'Not employed.' }));

  expect(queue.getEntries()).toMatchObject([
    { status: 'refused', refusalMessage: 'Not employed.' },
    { status: 'synced' },
  ]);
});

test('sends each event once when one is added during a flush', async () => {
  const queue = startQueue();
  await queue.addEvent('first');
  const postEvent = createServer();

  await Promise.all([queue.flushQueue(postEvent), queue.addEvent('second'), queue.flushQueue(postEvent)]);

  expect(listRequests(postEvent)).toEqual(['first with token-of-user-1', 'second with token-of-user-1']);
});

test('deletes the token and the position of a synced event', async () => {
  const queue = startQueue();
  await queue.addEvent('first');

  await queue.flushQueue(createServer());

  expect(JSON.stringify(queue.getEntries())).not.toMatch(/token|lat|lng/);
});

describe('an event that waits for its position', () => {
  const POSITION = { lat: 31, lng: 121 };

  async function startLocating() {
    const queue = startQueue(createFakeDevice({ now: CLOCK_IN_AT }));
    const event = { id: 'first', kind: 'in', at: CLOCK_IN_AT };
    await queue.enqueueEvent({ userId: 'user-1', token: 'token', event, isLocating: true });
    return queue;
  }

  function setElapsedSeconds({ clock }, secondCount) {
    clock.getTime.mockReturnValue(new Date(Date.parse(CLOCK_IN_AT) + secondCount * 1000));
  }

  test('holds back itself and later events', async () => {
    const queue = await startLocating();
    await queue.addEvent('second');
    const postEvent = createServer();

    await queue.flushQueue(postEvent);

    expect(postEvent).not.toHaveBeenCalled();
  });

  test('is sent without it after the app was killed', async () => {
    const { device } = await startLocating();
    setElapsedSeconds(device, 31);
    const postEvent = createServer();

    await startQueue(device).flushQueue(postEvent);

    expect(postEvent.mock.lastCall[1]).toMatchObject({ id: 'first', at: CLOCK_IN_AT });
  });

  test('ignores a position that arrives over 30 seconds after the tap', async () => {
    const queue = await startLocating();
    setElapsedSeconds(queue.device, 31);

    await queue.addPosition('first', POSITION);

    expect(queue.getEntries()[0].event).not.toHaveProperty('lat');
  });
});

test('a failed storage read rejects the new event and keeps the stored ones', async () => {
  const queue = startQueue();
  await queue.addEvent('first');
  jest.spyOn(queue.device.storage, 'getItem').mockRejectedValueOnce(new Error('Storage is unavailable'));

  await expect(queue.addEvent('second')).rejects.toThrow('Storage is unavailable');
  await queue.addEvent('third');

  expect(queue.getEntries().map(entry => entry.event.id)).toEqual(['first', 'third']);
});
