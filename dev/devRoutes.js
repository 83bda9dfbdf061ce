import { normalizePhone } from '@lingban/domain/identifiers/phone';
import { jobs, runPendingJobs } from '@lingban/server/jobRunner';
import express from 'express';
import { listTestLogins } from './seed/testLogins.js';

export function createDevRouter(dependencies) {
  const { clock, smsSender } = dependencies;
  const scheduledJobs = jobs.filter(job => job.cron);
  const router = express.Router();
  router.use(express.json());

  router.get('/logins', (request, response) => {
    response.json({ items: listTestLogins() });
  });

  router.get('/sms-messages', (request, response) => {
    const phone = String(request.query.phone ?? '');
    response.json({ items: smsSender.listMessages(normalizePhone(phone) ?? phone) });
  });

  router.get('/clock', (request, response) => {
    response.json({ now: clock.getTime() });
  });

  router.put('/clock', (request, response) => {
    if (Number.isNaN(Date.parse(request.body?.now))) {
      response.status(422).json({ code: 'invalid_fields', message: 'now must be an ISO timestamp' });
      return;
    }
    clock.setTime(request.body.now);
    response.json({ now: clock.getTime() });
  });

  router.get('/jobs', (request, response) => {
    response.json({ items: scheduledJobs.map(({ name }) => ({ name })) });
  });

  router.post('/jobs/:name', async (request, response) => {
    const job = scheduledJobs.find(({ name }) => name === request.params.name);
    if (!job) {
      const names = scheduledJobs.map(({ name }) => name).join(', ');
      response.status(404).json({ code: 'not_found', message: `name must be one of: ${names}` });
      return;
    }
    await job.handler(dependencies, {});
    await runPendingJobs(dependencies);
    response.json({ name: job.name });
  });

  return router;
}
