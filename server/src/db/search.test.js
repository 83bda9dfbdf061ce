import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { uploadPaperContract } from '@lingban/dev/testing/documentBuilders';
import {
  createAcceptedTask,
  createGigTask,
  createPoolMember,
  savePayeeProfile,
} from '@lingban/dev/testing/gigBuilders';
import { approveMonth, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { addCandidate, createPosition } from '@lingban/dev/testing/recruitingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { lockAttendance } from '../modules/attendance-days/recalculation.service.js';
import { recordAuditEntries } from '../modules/audit/audit.service.js';
import { createEmployees } from '../modules/employees/employees.service.js';
import { buildMatchCondition, buildSuffixQuery } from './search.js';

const backend = await startTestBackend();
let admin;

beforeEach(async () => {
  admin = await backend.createCompany();
});

async function countMatches(path, search, filters) {
  return (await admin.get(path, { ...filters, search })).items.length;
}

function countEachSearch(path, searches, filters) {
  return Promise.all(searches.map(search => countMatches(path, search, filters)));
}

describe('the suffix index', () => {
  async function createCandidate(fields) {
    return addCandidate(admin, await createPosition(admin), fields);
  }

  test('finds any part of a name, its pinyin, its initials or a phone', async () => {
    await createCandidate({ name: '欧阳文静', phone: '13912345678' });

    assert.deepEqual(await countEachSearch('/candidates', ['文', 'wenj', 'oywj', '2345']), [1, 1, 1, 1]);
  });

  test('ignores case, spaces and character width', async () => {
    await createCandidate({ name: 'Mary Ann' });

    assert.deepEqual(await countEachSearch('/candidates', ['MARY ANN', 'ryan', 'ａｎｎ']), [1, 1, 1]);
  });

  test('ignores a tab in a value', async () => {
    await createCandidate({ name: '王\t喆' });

    assert.equal(await countMatches('/candidates', '王喆'), 1);
  });

  for (const [description, recordName] of [
    ['letters whose lower case depends on the locale', 'İpek Émile ΝΙΚΟΣ'],
    ['more than 100 characters once it is normalized', `${'表'.repeat(99)}…`],
  ]) {
    test(`finds a value with ${description}`, async () => {
      const entry = { action: 'roster_imported', recordType: 'roster', recordName };
      await backend.runAsUser(admin, context => recordAuditEntries(context, [entry]));

      assert.equal(await countMatches('/audit-entries', recordName), 1);
    });
  }

  test('does not match across two values', async () => {
    await createCandidate({ name: '王喆' });

    assert.equal(await countMatches('/candidates', '喆wang'), 0);
  });

  test('treats wildcard characters as text', async () => {
    await createCandidate({ name: '王喆' });

    assert.deepEqual(await countEachSearch('/candidates', ['%', '_']), [0, 0]);
  });

  test('finds a renamed record only by its new name', async () => {
    const candidate = await createCandidate({ name: '王喆' });

    await admin.patch(`/candidates/${candidate.id}`, { name: '李喆' });

    assert.deepEqual(await countEachSearch('/candidates', ['王喆', '李喆', '喆']), [0, 1, 1]);
  });

  test('keeps no text of a deleted record', async () => {
    await createCandidate({ name: '王喆' });

    const remainingRows = await backend.runAsUser(admin, async ({ db }) => {
      await db.executeStatement(sql`DELETE FROM candidates`);
      return db.queryRows(sql`SELECT suffix FROM search_suffixes WHERE table_name = 'candidates'`);
    });

    assert.deepEqual(remainingRows, []);
  });

  test('deletes the suffixes that a database with another locale stored before a restore', async () => {
    await createCandidate({ name: 'Émile' });

    const remainingRows = await backend.runAsUser(admin, async ({ db }) => {
      await db.executeStatement(sql`UPDATE search_suffixes SET suffix = 'ÉMILE' WHERE suffix = 'émile'`);
      await db.executeStatement(sql`DELETE FROM candidates`);
      return db.queryRows(sql`SELECT suffix FROM search_suffixes WHERE table_name = 'candidates'`);
    });

    assert.deepEqual(remainingRows, []);
  });

  test('returns the newest record of more than 1,000 matches first', async () => {
    const entries = Array.from({ length: 1100 }, (_, index) => ({
      action: 'roster_imported',
      recordType: 'roster',
      recordName: `表${1000 + index}`,
    }));
    await backend.runAsUser(admin, context => recordAuditEntries(context, entries));

    const { items } = await admin.get('/audit-entries', { search: '表' });

    assert.equal(items[0].recordName, '表2099');
  });
});

for (const [state, prepareSearch] of [
  ['before the indexing job', async () => {}],
  ['after the indexing job', () => backend.runPendingJobs()],
]) {
  describe(`employees ${state}`, () => {
    async function countEmployees(searches) {
      await prepareSearch();
      return countEachSearch('/employees', searches);
    }

    async function createIndexedEmployee(fields) {
      const employee = await backend.createEmployee(admin, fields);
      await backend.runPendingJobs();
      return employee;
    }

    test('match by any part of a name, its pinyin, its initials or a phone', async () => {
      await backend.createEmployee(admin, { name: '欧阳文静', phone: '13912345678' });

      assert.deepEqual(await countEmployees(['文', 'WEN J', 'oywj', '2345']), [1, 1, 1, 1]);
    });

    test('are listed once for a text that they contain twice', async () => {
      await backend.createEmployee(admin, { name: '李丽丽' });

      assert.deepEqual(await countEmployees(['li']), [1]);
    });

    test('do not match across two values', async () => {
      await backend.createEmployee(admin, { name: '王喆' });

      assert.deepEqual(await countEmployees(['喆wang']), [0]);
    });

    test('match only by their new name', async () => {
      const { id } = await createIndexedEmployee({ name: '王喆' });

      await admin.patch(`/employees/${id}`, { name: '李喆' });

      assert.deepEqual(await countEmployees(['wangzhe', 'lizhe']), [0, 1]);
    });

    test('match only by their new phone', async () => {
      const { id } = await createIndexedEmployee({ phone: '13912345678' });

      await admin.patch(`/employees/${id}`, { phone: '13987654321' });

      assert.deepEqual(await countEmployees(['5678', '4321']), [0, 1]);
    });

    test('still match after another field changes', async () => {
      const { id } = await createIndexedEmployee({ name: '王喆' });

      await admin.patch(`/employees/${id}`, { jobTitle: '店长' });

      assert.deepEqual(await countEmployees(['王喆']), [1]);
    });
  });
}

describe('the indexing job', () => {
  async function countSuffixes(search) {
    const query = buildSuffixQuery('employees', search);
    return (await backend.runAsUser(admin, ({ db }) => db.queryRows(query))).length;
  }

  async function runDelayedJobs() {
    await backend.dependencies.pool.query(
      'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
    );
    await backend.runPendingJobs();
  }

  test('stores the suffixes of more employees than one batch holds', async () => {
    const employee = await backend.createEmployee(admin, { name: '王喆' });
    await backend.runPendingJobs();
    await backend.runAsUser(admin, context => createEmployees(context, Array(201).fill(employee)));

    await backend.runPendingJobs();

    assert.equal(await countSuffixes('王喆'), 202);
  });

  test('retries an employee whom an attendance calculation had locked', async () => {
    const { id } = await backend.createEmployee(admin, { name: '王喆' });
    await backend.runAsUser(admin, async context => {
      await lockAttendance(context, [id]);
      await backend.runPendingJobs();
    });

    await runDelayedJobs();

    assert.equal(await countSuffixes('王喆'), 1);
  });

  test('enqueues no job once every employee is indexed', async () => {
    await backend.createEmployee(admin);

    await backend.runPendingJobs();

    const { rowCount } = await backend.dependencies.pool.query(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'index-employees'",
    );
    assert.equal(rowCount, 0);
  });

  test('stores suffixes that are deleted with their employee', async () => {
    const { id } = await backend.createEmployee(admin, { name: '王喆' });
    await backend.runPendingJobs();

    await admin.delete(`/employees/${id}`);

    assert.equal(await countSuffixes('王喆'), 0);
  });
});

test('buildMatchCondition hashes the IDs of a query instead of joining them', async () => {
  const condition = buildMatchCondition(sql`id`, buildSuffixQuery('candidates', '139'));

  const plan = await backend.runAsUser(admin, ({ db }) =>
    db.queryValue(sql`EXPLAIN (FORMAT YAML) SELECT FROM candidates WHERE ${condition}`),
  );

  assert.match(plan, /hashed SubPlan/);
});

describe('searched fields', () => {
  async function approveMarch(name = '王喆') {
    await backend.createEmployee(admin, { name, hireDate: '2026-03-01', bankAccount: '6217001210024455220' });
    await createSimpleRates(admin);
    return approveMonth(backend, admin, '2026-03');
  }

  async function createBankFile(run) {
    await admin.post(`/payroll-runs/${run.id}/disburse`, { channel: 'bank_file' });
    return admin.post('/bank-files', { batchId: run.id });
  }

  test('documents match by title or recipient', async () => {
    await uploadPaperContract(admin, (await backend.createEmployee(admin)).id);

    assert.deepEqual(await countEachSearch('/documents', ['合同', 'wangzhe', '李']), [1, 1, 0]);
  });

  test('pay items match by name or employee', async () => {
    const { id: employeeId } = await backend.createEmployee(admin);
    await admin.post('/pay-items', {
      employeeId,
      month: '2026-03',
      kind: 'bonus',
      name: '全勤奖',
      amount: '200',
    });

    assert.deepEqual(await countEachSearch('/pay-items', ['勤', 'wz', '李']), [1, 1, 0]);
  });

  test('invitations match by phone or employee', async () => {
    const { id: employeeId, phone } = await backend.createEmployee(admin);
    await admin.post('/invitations', { employeeId, phone, role: 'employee' });

    assert.deepEqual(await countEachSearch('/invitations', [phone, '喆', '李']), [1, 1, 0]);
  });

  test('invitations match by name, ignoring case, spaces and character width', async () => {
    await admin.post('/invitations', { name: 'Mary Ann', phone: '13912345678', role: 'hr' });

    assert.deepEqual(await countEachSearch('/invitations', ['ｍａｒｙann', 'Anna']), [1, 0]);
  });

  test('positions match by title, ignoring case, spaces and character width', async () => {
    await createPosition(admin, { title: '服务员（Night Shift）' });

    assert.deepEqual(await countEachSearch('/positions', ['(nightshift)', 'day']), [1, 0]);
  });

  test('gig tasks match by title or site, but not across both', async () => {
    await createGigTask(backend, admin, { title: '盘点', siteName: '仓库' });

    assert.deepEqual(await countEachSearch('/gig-tasks', ['盘点', '仓库', '点仓']), [1, 1, 0]);
  });

  test('pay lines match by name or pinyin', async () => {
    const run = await approveMarch();

    assert.deepEqual(
      await countEachSearch(`/payroll-runs/${run.id}/lines`, ['喆', 'Wang Zhe', '李']),
      [1, 1, 0],
    );
  });

  test('pay lines match a name with full-width brackets', async () => {
    await backend.createEmployee(admin, { name: '张伟（大）', hireDate: '2026-03-01' });
    const run = await approveMarch();

    assert.equal(await countMatches(`/payroll-runs/${run.id}/lines`, '张伟（大）'), 1);
  });

  test('payments match by payee', async () => {
    const run = await approveMarch();

    assert.deepEqual(await countEachSearch('/payments', ['喆', '李'], { batchId: run.id }), [1, 0]);
  });

  test('bank file lines match by payee', async () => {
    const bankFile = await createBankFile(await approveMarch());

    assert.deepEqual(await countEachSearch(`/bank-files/${bankFile.id}/lines`, ['喆', '李']), [1, 0]);
  });

  test('bank file lines ignore the case of an accented letter', async testContext => {
    if (!(await backend.runAsUser(admin, ({ db }) => db.queryValue(sql`SELECT 'É' ILIKE 'é'`)))) {
      testContext.skip('The database has the C locale');
      return;
    }
    const bankFile = await createBankFile(await approveMarch('Émile'));

    assert.equal(await countMatches(`/bank-files/${bankFile.id}/lines`, 'émile'), 1);
  });

  test('service fees match by title or earner', async () => {
    const member = await createPoolMember(backend, admin, { name: '赵敏' });
    const task = await createAcceptedTask(backend, admin, [member], { title: '仓库盘点' });
    await admin.post(`/gig-tasks/${task.id}/disburse`, { channel: 'bank_file' });

    assert.deepEqual(await countEachSearch('/service-fees', ['盘点', '赵敏', '钱']), [1, 1, 0]);
  });
});

describe('referrals', () => {
  /** Returns the number of matches for the referred person's name, phone and legal name. */
  async function searchReferral({ referrer, searcher }) {
    const member = await createPoolMember(backend, referrer, { name: '小赵' });
    await savePayeeProfile(member, { legalName: '赵敏' });
    const searches = ['小赵', member.session.user.phone, '赵敏'];
    const pages = await Promise.all(searches.map(search => searcher.get('/referrals', { search })));
    return pages.map(page => page.items.length);
  }

  test('match by name, phone or legal name for a manager', async () => {
    const referrer = await backend.createWorker(admin);

    assert.deepEqual(await searchReferral({ referrer, searcher: admin }), [1, 1, 1]);
  });

  test('match only by the listed name for their referrer', async () => {
    const referrer = await backend.createWorker(admin);

    assert.deepEqual(await searchReferral({ referrer, searcher: referrer }), [1, 0, 0]);
  });

  test('ignore case, spaces and character width for their referrer', async () => {
    const referrer = await backend.createWorker(admin);
    await createPoolMember(backend, referrer, { name: 'Liu Yang' });

    const { items } = await referrer.get('/referrals', { search: 'ｌｉｕyang' });

    assert.equal(items.length, 1);
  });

  test('treat wildcard characters as text for their referrer', async () => {
    const referrer = await backend.createWorker(admin);
    await createPoolMember(backend, referrer, { name: 'Liu Yang' });

    const { items } = await referrer.get('/referrals', { search: 'L_u%' });

    assert.deepEqual(items, []);
  });
});
