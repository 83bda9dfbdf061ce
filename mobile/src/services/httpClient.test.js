import { AxiosError } from 'axios';
import { startApiStub } from '../testing/apiStub';
import { BULK_REQUEST_CONFIG, createHttpClient } from './httpClient';

const COMPANY = { name: 'Green Field' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function sendDelayedRequest(delayMs, config) {
  const api = await startApiStub({
    'GET /company': () => {
      jest.advanceTimersByTime(delayMs);
      return COMPANY;
    },
  });
  return createHttpClient({ baseUrl: api.url }).get('/company', config);
}

test('accepts a response just within 15 s', async () => {
  await expect(sendDelayedRequest(14_999)).resolves.toEqual(COMPANY);
});

test('rejects with the code timeout after 15 s', async () => {
  await expect(sendDelayedRequest(15_000)).rejects.toMatchObject({ code: 'timeout' });
});

test('accepts the response to a bulk request just within 120 s', async () => {
  await expect(sendDelayedRequest(119_999, BULK_REQUEST_CONFIG)).resolves.toEqual(COMPANY);
});

test.each([
  [14_999, 'offline'],
  [15_000, 'timeout'],
])('reports a network error after %i ms as %s', async (delayMs, code) => {
  async function failRequest(config) {
    jest.advanceTimersByTime(delayMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const request = createHttpClient({}).get('/company', { adapter: failRequest });

  await expect(request).rejects.toMatchObject({ code });
});
