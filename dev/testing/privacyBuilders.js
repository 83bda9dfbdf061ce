import { addDays, getMonthEnd, toInstant } from '@lingban/domain/dates';
import { runInEachCompany } from '@lingban/server/db/transaction';
import sql, { join, raw } from 'sql-template-tag';
import { clockShift, findLeaveType } from './attendanceBuilders.js';
import {
  buildContractEmployeeFields,
  CONTRACT_COMPANY_FIELDS,
  sendContract,
  signDocument,
} from './documentBuilders.js';
import { generatePhone } from './fictionalData.js';
import { approveRun, createSimpleRates, listRunLines } from './payrollBuilders.js';
import { createAttendanceRule } from './schedulingBuilders.js';

/** Returns the Admin of a company that can sign contracts and pay wages, with its `attendanceRuleId`. */
export async function createEmployer(backend) {
  const admin = await backend.createCompany(CONTRACT_COMPANY_FIELDS);
  await admin.post('/dev/payment-credentials');
  await createSimpleRates(admin);
  await backend.runPendingJobs();
  return { ...admin, attendanceRuleId: (await createAttendanceRule(admin)).id };
}

/** Returns a worker with a signed contract, a shift on 5 January 2026 and leave on the 6th. Call it after both. */
export async function createWorkerWithRecords(backend, admin, { name, index = 0 }) {
  const worker = await backend.createWorker(admin, {
    name,
    attendanceRuleId: admin.attendanceRuleId,
    alipayAccount: generatePhone(),
    ...buildContractEmployeeFields(index),
  });
  const employeeId = worker.employee.id;
  const contract = await signDocument(backend, worker, await sendContract(admin, employeeId));
  await clockShift(backend, worker, '2026-01-05', '09:00', '09:20');
  await admin.post('/leave-requests', {
    employeeId,
    leaveTypeId: (await findLeaveType(admin, 'Personal leave')).id,
    fromDate: '2026-01-06',
    toDate: '2026-01-06',
    reason: `Leave of ${name}`,
  });
  return { ...worker, employeeId, contract };
}

/** Approves and pays `month` on the first day of the next month. */
export async function payMonth(backend, admin, month) {
  await backend.setTime(toInstant(addDays(getMonthEnd(month), 1), '10:00'));
  const run = await approveRun(admin, await admin.post('/payroll-runs', { month }));
  await admin.post(`/payroll-runs/${run.id}/disburse`, { channel: 'alipay' });
  await backend.runPendingJobs();
  return { ...run, lines: await listRunLines(admin, run) };
}

export async function closeAccount(backend, client) {
  await client.post('/account-closure/code');
  return client.post('/account-closure', { code: backend.getLatestCode(client.session.user.phone) });
}

/** Resolves to whether file storage holds the content of a file of `client`'s company. */
export function isFileStored(backend, client, fileId) {
  return backend.dependencies.fileStorage.readFile(`${client.session.company.id}/${fileId}`).then(
    () => true,
    () => false,
  );
}

/** Returns the names of the tables in which any company has a row that contains `text`. */
export async function listTablesContaining(backend, text) {
  const { rows: tables } = await backend.dependencies.pool.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const searches = tables.map(
    ({ name }) =>
      sql`SELECT ${name}::text AS name FROM ${raw(name)} record WHERE strpos(record::text, ${text}) > 0`,
  );
  const tableNames = new Set();
  await runInEachCompany(backend.dependencies, async ({ db }) => {
    (await db.queryRows(join(searches, ' UNION '))).forEach(({ name }) => tableNames.add(name));
  });
  return [...tableNames];
}
