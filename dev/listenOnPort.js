import { once } from 'node:events';
import { createServer } from 'node:http';
import { SetupError } from './SetupError.js';

/** Returns `{ server, url }`. `portVariable` names the environment variable that selects another port. */
export async function listenOnPort({ app, host = '127.0.0.1', port = 0, portVariable }) {
  // Only clients close idle connections. On a busy machine the default timeout resets one that is being reused.
  const server = createServer({ keepAliveTimeout: 0 }, app).listen(port, host);
  await once(server, 'listening').catch(error => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is in use. Stop the program that uses it, or set ${portVariable} to another port.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check DEV_HOST and ${portVariable}.`,
    );
  });
  return { server, url: `http://${host}:${server.address().port}` };
}
