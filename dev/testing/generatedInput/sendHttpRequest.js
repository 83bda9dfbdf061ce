import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';

async function serializePayload({ body = '', contentType }) {
  if (body instanceof FormData || body instanceof URLSearchParams) {
    const encodedForm = new Response(body);
    return {
      content: Buffer.from(await encodedForm.arrayBuffer()),
      contentType: encodedForm.headers.get('Content-Type'),
    };
  }
  return { content: body, contentType };
}

/** Returns `{ status, isPage, body }`. Over thousands of requests, node:http takes much less CPU than `fetch`. */
export async function sendHttpRequest(url, { method, token, ...payload }) {
  const { content, contentType } = await serializePayload(payload);
  const headers = {
    Authorization: `Bearer ${token}`,
    ...(contentType && { 'Content-Type': contentType, 'Content-Length': Buffer.byteLength(content) }),
  };
  const [response] = await once(createRequest(url, { method, headers }).end(content), 'response');
  const responseText = await text(response);
  const mediaType = response.headers['content-type'] ?? '';
  return {
    status: response.statusCode,
    isPage: mediaType.startsWith('text/html'),
    body: mediaType.startsWith('application/json') ? JSON.parse(responseText) : undefined,
  };
}
