import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** As a response, closes the connection without answering. */
export const DROP_CONNECTION = Symbol('DROP_CONNECTION');

export function buildRefusal(status, body) {
  return { isRefusal: true, status, body };
}

export function buildList(items) {
  return { items, nextCursor: null };
}

/**
 * Serves `responses` on loopback. A key is "GET /path"; its value is a body, a buildRefusal result, or a
 * function of the request that returns one. `listRequests(key)` returns what was received.
 */
export async function startApiStub(responses) {
  const requests = [];
  const server = createServer(async (incomingMessage, response) => {
    const url = new URL(incomingMessage.url, 'http://127.0.0.1');
    const bodyText = await readText(incomingMessage);
    const key = `${incomingMessage.method} ${url.pathname}`;
    const request = {
      key,
      headers: incomingMessage.headers,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    requests.push(request);

    const entry =
      responses[key] ?? buildRefusal(404, { code: 'not_found', message: `No stub response for ${key}` });
    const result = typeof entry === 'function' ? await entry(request) : entry;
    if (result === DROP_CONNECTION) {
      response.destroy();
      return;
    }
    response.writeHead(result.isRefusal ? result.status : 200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(result.isRefusal ? result.body : result));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    responses,
    listRequests: key => requests.filter(request => request.key === key),
  };
}
