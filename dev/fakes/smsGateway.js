import express from 'express';
import { listenOnPort } from '../listenOnPort.js';

/** Serves the operator's SMS gateway on a loopback port. A message is `{ phone, text, token }`. */
export async function startSmsGateway() {
  const requests = [];
  let behavior = 'succeed';

  function answerRequest(smsRequest) {
    smsRequest.state = behavior === 'succeed' ? 'delivered' : 'refused';
    smsRequest.response.sendStatus(behavior === 'succeed' ? 204 : 502);
  }

  const app = express().post('/', express.json(), (request, response) => {
    const token = request.get('Authorization').replace('Bearer ', '');
    const smsRequest = { message: { ...request.body, token }, response, state: 'pending' };
    requests.push(smsRequest);
    if (behavior !== 'delay') {
      answerRequest(smsRequest);
    }
  });
  const { server, url } = await listenOnPort({ app });

  /** "succeed" and "refuse" also answer the requests that "delay" left pending, if their sender is connected. */
  function setBehavior(newBehavior) {
    behavior = newBehavior;
    if (behavior !== 'delay') {
      requests
        .filter(({ state, response }) => state === 'pending' && !response.closed)
        .forEach(answerRequest);
    }
  }

  /** Returns the newest message to `phone` whose state is "delivered", "refused" or "pending". */
  function findMessage(phone, state = 'delivered') {
    return requests.findLast(smsRequest => smsRequest.message.phone === phone && smsRequest.state === state)
      ?.message;
  }

  function stopGateway() {
    server.close();
    server.closeAllConnections();
  }

  return { url, setBehavior, findMessage, stop: stopGateway };
}

/** Signs in with the code that `smsGateway` receives, and returns the session. */
export async function signInThroughGateway(client, smsGateway, phone) {
  await client.post('/auth/code', { phone });
  const [code] = smsGateway.findMessage(phone).text.match(/\d{6}/);
  return client.post('/auth/verify', { phone, code });
}
