import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, toBusinessDate } from '@lingban/domain/dates';
import sql from 'sql-template-tag';
import { buildClockEvent } from '../testing/attendanceBuilders.js';
import { createStandardRule } from '../testing/schedulingBuilders.js';
import { waitUntil } from '../testing/waitUntil.js';

const WORKER_COUNT = 40;
const DAY_COUNT = 5;
const ACKNOWLEDGED_COUNT_AT_FAULT = 80;
const RETRY_DELAY_MS = 250;
const MAX_SEND_COUNT = 120;

async function createWorkers(backend, admin) {
  const rule = await createStandardRule(admin);
  const workers = [];
  while (workers.length < WORKER_COUNT) {
    workers.push(await backend.createWorker(admin, { attendanceRuleId: rule.id }));
  }
  return workers;
}

function buildQueuedEvents(backend) {
  const today = toBusinessDate(backend.dependencies.clock.getTime());
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index - DAY_COUNT));
  return dates.flatMap(date => [
    buildClockEvent(backend, 'in', `${date}T09:00`),
    buildClockEvent(backend, 'out', `${date}T18:00`),
  ]);
}

/** Like the app behind a load balancer, sends `event` until a server acknowledges it. Returns the failures. */
async function sendUntilAcknowledged(cluster, { session, event, serverIndex }) {
  const failures = [];
  while (failures.length < MAX_SEND_COUNT) {
    const servers = cluster.listRunningServers();
    const response = await servers[(serverIndex + failures.length) % servers.length]
      .createClient(session)
      .sendRequest('post', '/clock-events', {
        ...event,
        sentAt: cluster.backend.dependencies.clock.getTime(),
      })
      .catch(() => ({ status: 'no response' }));
    if (response.ok) {
      return failures;
    }
    failures.push(response.status);
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`Clock event ${event.id} failed ${MAX_SEND_COUNT} times, last with: ${failures.at(-1)}`);
}

/** Has every worker send a queue of clock events at once, and calls `injectFault` while they do. */
export async function runClockInSurge(cluster, injectFault) {
  const { backend } = cluster;
  const admin = await backend.createCompany();
  const workers = await createWorkers(backend, admin);
  const acknowledgedIds = [];
  const failures = [];

  async function sendQueue({ session }, serverIndex) {
    for (const event of buildQueuedEvents(backend)) {
      failures.push(...(await sendUntilAcknowledged(cluster, { session, event, serverIndex })));
      acknowledgedIds.push(event.id);
    }
  }

  await Promise.all([
    ...workers.map(sendQueue),
    waitUntil(() => acknowledgedIds.length >= ACKNOWLEDGED_COUNT_AT_FAULT, { intervalMs: 1 }).then(
      injectFault,
    ),
  ]);

  const storedIds = await backend.runAsUser(admin, ({ db }) =>
    db.queryValue(sql`SELECT ARRAY(SELECT id FROM clock_events)`),
  );
  return {
    acknowledgedCount: acknowledgedIds.length,
    storedCount: storedIds.length,
    lostCount: acknowledgedIds.filter(id => !storedIds.includes(id)).length,
    failures,
  };
}
