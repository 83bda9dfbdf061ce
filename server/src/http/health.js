import { Router } from 'express';
import { UnavailableError } from './errors.js';

const READINESS_TIMEOUT_MS = 2000;

export function createHealthRouter({ pool }) {
  const router = Router();

  router.get('/health', (request, response) => response.json({ status: 'ok' }));

  // Only the database decides: clock-ins must be served while the SMS gateway or the file storage fails.
  router.get('/ready', async (request, response) => {
    await pool.query({ text: 'SELECT 1', query_timeout: READINESS_TIMEOUT_MS }).catch(cause => {
      throw new UnavailableError('service_unavailable', cause);
    });
    response.json({ status: 'ready' });
  });

  return router;
}
