import supertest from 'supertest';

/**
 * `sendRequest` resolves to the response whatever its status. `get`, `post`, `put`, `patch`, `delete`,
 * `uploadFile` and `downloadFile` resolve to the body, and throw on a refusal.
 */
export function createApiClient(baseUrl, { session, language = 'en' } = {}) {
  function sendRequest(method, path, body) {
    const request = supertest(baseUrl)[method](path).set('Accept-Language', language);
    if (session) {
      request.auth(session.token, { type: 'bearer' });
    }
    return body === undefined ? request : request.send(body);
  }

  async function readBody(request) {
    const response = await request;
    if (!response.ok) {
      throw new Error(
        `${request.method} ${request.url} returned ${response.status}: ${response.text ?? response.body}`,
      );
    }
    return response.body;
  }

  return {
    session,
    sendRequest,
    get: (path, query = {}) => readBody(sendRequest('get', path).query(query)),
    post: (path, body) => readBody(sendRequest('post', path, body)),
    put: (path, body) => readBody(sendRequest('put', path, body)),
    patch: (path, body) => readBody(sendRequest('patch', path, body)),
    delete: path => readBody(sendRequest('delete', path)),
    uploadFile: (name, content) => readBody(sendRequest('post', '/files').attach('file', content, name)),
    downloadFile: path => readBody(sendRequest('get', path).responseType('blob')),
  };
}
