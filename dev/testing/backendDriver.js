import { runInCompany } from '@lingban/server/db/transaction';
import { jobs, runPendingJobs } from '@lingban/server/jobRunner';
import { isManagerRole } from '@lingban/domain/accounts/roles';
import { createApiClient } from './apiClient.js';
import { generatePhone } from './fictionalData.js';

/** Adds the actions that tests and the demo data share to the result of startApi. */
export function createBackendDriver(api, { language = 'en' } = {}) {
  const { url, dependencies } = api;
  const { clock, pool, smsSender } = dependencies;
  const anonymous = createClient();

  function createClient(session) {
    return createApiClient(url, { session, language });
  }

  function getLatestCode(phone) {
    return smsSender.listMessages(phone).find(smsMessage => smsMessage.code).code;
  }

  async function signIn(phone = generatePhone()) {
    await anonymous.post('/auth/code', { phone });
    return createClient(await anonymous.post('/auth/verify', { phone, code: getLatestCode(phone) }));
  }

  /** Returns the client of the new company's Admin. */
  async function createCompany({ phone, ...fields } = {}) {
    const account = await signIn(phone);
    return createClient(
      await account.post('/companies', { name: 'Test Company', taxId: '91350100M000100Y43', ...fields }),
    );
  }

  /** Returns the client of the invited user. */
  async function inviteUser(admin, { phone = generatePhone(), ...fields }) {
    const { code } = await admin.post('/invitations', { phone, ...fields });
    const account = await signIn(phone);
    return createClient(await account.post('/invitations/accept', { code }));
  }

  async function getDefaultDepartmentId(admin) {
    const { items } = await admin.get('/departments');
    return (items[0] ?? (await admin.post('/departments', { name: 'Operations' }))).id;
  }

  async function createEmployee(admin, fields = {}) {
    return admin.post('/employees', {
      name: '王喆',
      departmentId: fields.departmentId ?? (await getDefaultDepartmentId(admin)),
      workerType: 'fulltime',
      hireDate: '2026-01-01',
      baseSalary: '10000',
      taxCity: '上海',
      phone: generatePhone(),
      ...fields,
    });
  }

  /** Returns the client of a new employee's user, with the record in `employee`. */
  async function createWorker(admin, { role = 'employee', ...fields } = {}) {
    const employee = await createEmployee(admin, fields);
    const client = await inviteUser(admin, { phone: employee.phone, role, employeeId: employee.id });
    return { ...client, employee };
  }

  /** Sets the clock and keeps every session active. `dependencies.clock.setTime` lets sessions expire. */
  async function setTime(instant) {
    clock.setTime(instant);
    await pool.query('UPDATE sessions SET last_used_at = $1', [clock.getTime()]);
    await pool.query('UPDATE memberships SET last_active_at = $1', [clock.getTime()]);
  }

  /** Runs the enqueued jobs that are due, and throws if one fails. */
  async function runEnqueuedJobs() {
    await runPendingJobs(dependencies);
    const { rows } = await pool.query(
      'SELECT id, task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    if (rows.length > 0) {
      await pool.query('SELECT graphile_worker.complete_jobs($1)', [rows.map(row => row.id)]);
      throw new Error(`Job ${rows[0].task_identifier} failed: ${rows[0].last_error}`);
    }
  }

  /** Runs a scheduled job now, then the jobs that it enqueued. */
  async function runJob(jobName) {
    await jobs.find(job => job.name === jobName).handler(dependencies, {});
    await runEnqueuedJobs();
  }

  /** Calls `callback(context)` as the user of `client`, for direct calls of services and SQL. */
  function runAsUser(client, callback) {
    const { id: userId, companyId, phone, role, employeeId } = client.session.user;
    const actor = { userId, phone, role, employeeId, isManager: isManagerRole(role) };
    return runInCompany({ ...dependencies, actor, language }, companyId, callback);
  }

  return {
    ...api,
    anonymous,
    createClient,
    getLatestCode,
    signIn,
    createCompany,
    inviteUser,
    createEmployee,
    createWorker,
    setTime,
    runPendingJobs: runEnqueuedJobs,
    runJob,
    runAsUser,
  };
}
