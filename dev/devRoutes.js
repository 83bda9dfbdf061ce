import { normalizePhone } from '@lingban/domain/identifiers/phone';
import { enterCompany, runInTransaction } from '@lingban/server/db/transaction';
import { jobs, runPendingJobs } from '@lingban/server/jobRunner';
import { selectMemberships } from '@lingban/server/modules/auth/auth.queries';
import { createSession } from '@lingban/server/modules/auth/auth.service';
import express from 'express';
import { listTestLogins } from './seed/testLogins.js';

// Sends no one-time code, because a phone gets only a few codes an hour.
function createSessionForPhone(dependencies, phone) {
  return runInTransaction(dependencies, async context => {
    const [membership] = await selectMemberships(context.db, phone);
    if (!membership) {
      return null;
    }
    const companyContext = await enterCompany(context, membership.companyId);
    return createSession(companyContext, { phone, userId: membership.userId });
  });
}

export function createDevRouter(dependencies) {
  const { clock, smsSender } = dependencies;
  const scheduledJobs = jobs.filter(job => job.cron);
  const router = express.Router();
  router.use(express.json());

  router.get('/logins', (request, response) => {
    response.json({ items: listTestLogins() });
  });

  router.post('/sessions', async (request, response) => {
    const phone = String(request.body?.phone);
    const session = await createSessionForPhone(dependencies, phone);
    if (!session) {
      response.status(404).json({ code: 'not_found', message: `phone ${phone} belongs to no company` });
      return;
    }
    response.json(session);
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
