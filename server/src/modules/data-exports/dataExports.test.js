import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { clockShift } from '@lingban/dev/testing/attendanceBuilders';
import { buildResidentId } from '@lingban/dev/testing/fictionalData';
import { createAcceptedTask, createPoolMember } from '@lingban/dev/testing/gigBuilders';
import { extractPdfText } from '@lingban/dev/testing/pdfText';
import {
  closeAccount,
  createEmployer,
  createWorkerWithRecords,
  isFileStored,
  payMonth,
} from '@lingban/dev/testing/privacyBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { unzipSync } from 'fflate';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };

const backend = await startTestBackend({ now: '2026-02-02T08:00:00+08:00' });
await backend.setTime('2026-01-07T08:00:00+08:00');
const admin = await createEmployer(backend);
const worker = await createWorkerWithRecords(backend, admin, { name: '王喆' });
const colleague = await createWorkerWithRecords(backend, admin, { name: '欧阳岚', index: 1 });
await payMonth(backend, admin, '2026-01');
const [payslip] = (await worker.get('/payslips')).items;
await worker.post(`/payslips/${payslip.id}/confirm`);
const januaryFiles = await exportEvidence(JANUARY);

function requestEvidence(fields) {
  return admin.post('/evidence-exports', { employeeId: worker.employeeId, ...JANUARY, ...fields });
}

async function findEvidenceExport({ id }) {
  const { items } = await admin.get('/evidence-exports', { employeeId: worker.employeeId });
  return items.find(item => item.id === id);
}

/** Runs the export's job, and maps each path in its zip to the content. */
async function readArchive(client, { id }) {
  await backend.runPendingJobs();
  return unzipSync(await client.downloadFile(`/data-exports/${id}/file`));
}

async function exportEvidence(fields) {
  return readArchive(admin, await requestEvidence(fields));
}

async function exportOwnData(client) {
  return readArchive(client, await client.post('/personal-exports'));
}

function readRows(content) {
  const { Sheets, SheetNames } = read(content);
  return utils.sheet_to_json(Sheets[SheetNames[0]]);
}

async function readAllText(files) {
  const texts = Object.entries(files)
    .filter(([path]) => !path.endsWith('.txt'))
    .map(([path, content]) =>
      path.endsWith('.pdf') ? extractPdfText(content) : JSON.stringify(readRows(content)),
    );
  return (await Promise.all(texts)).join('\n');
}

test('lists the SHA-256 of every other file in the format of sha256sum', () => {
  const { 'SHA256SUMS.txt': checksumList, ...otherFiles } = januaryFiles;

  const expectedLines = Object.entries(otherFiles).map(
    ([path, content]) => `${createHash('sha256').update(content).digest('hex')}  ${path}\n`,
  );

  assert.equal(Buffer.from(checksumList).toString(), expectedLines.join(''));
});

test('names every record file in the index', async () => {
  const indexText = await extractPdfText(januaryFiles['index.pdf']);

  assert.deepEqual(
    Object.keys(januaryFiles).filter(path => !indexText.includes(path)),
    ['index.pdf'],
  );
});

test('holds the signed contract byte for byte', async () => {
  const storedContent = await admin.downloadFile(worker.contract.fileUrl);

  assert.ok(storedContent.equals(januaryFiles['documents/2026-01-07_1.pdf']));
});

test('holds clock events in UTC+8', () => {
  assert.deepEqual(
    readRows(januaryFiles['clock_events.xlsx']).map(row => [row.Time, row['In or out']]),
    [
      ['2026-01-05 09:00:00', 'Clock-in'],
      ['2026-01-05 09:20:00', 'Clock-out'],
    ],
  );
});

test('holds the attendance days', () => {
  assert.equal(readRows(januaryFiles['attendance.xlsx'])[0]['Minutes clocked'], 20);
});

test('holds each request with its decision', () => {
  const [request] = readRows(januaryFiles['approvals.xlsx']);

  assert.deepEqual([request.Reason, request.Status], ['Leave of 王喆', 'Approved']);
});

test('holds each payslip with the time of its confirmation', () => {
  const [row] = readRows(januaryFiles['payslips.xlsx']);

  assert.match(row['Confirmed at'], /^2026-02-01 10:0/);
  assert.ok(row.File in januaryFiles);
});

test('holds the receipt of the transfer', () => {
  const [receipt] = readRows(januaryFiles['payment_receipts.xlsx']);

  assert.deepEqual([receipt.Amount, receipt.Method], [Number(payslip.transferAmount), 'Alipay']);
});

test("holds no colleague's name, and no other person's phone number", async () => {
  const text = await readAllText(januaryFiles);

  const searchTerms = ['王喆', '欧阳岚', colleague.session.user.phone, admin.session.user.phone];
  assert.deepEqual(
    searchTerms.filter(term => text.includes(term)),
    ['王喆'],
  );
});

test('holds only the contract in force for a period without records', async () => {
  const files = await exportEvidence({ from: '2026-03-01', to: '2026-03-31' });

  const filledPaths = Object.keys(files).filter(
    path => path.endsWith('.xlsx') && readRows(files[path]).length > 0,
  );

  assert.deepEqual(filledPaths, ['documents.xlsx']);
});

test('includes the clock-out of a night shift that starts on the last day', async () => {
  await clockShift(backend, colleague, '2026-02-01', '22:00', '06:00');

  const files = await exportEvidence({
    employeeId: colleague.employeeId,
    from: '2026-02-01',
    to: '2026-02-01',
  });

  assert.equal(readRows(files['clock_events.xlsx']).at(-1).Time, '2026-02-02 06:00:00');
});

test('holds the fee receipt of a gig worker who is not an employee', async () => {
  const member = await createPoolMember(backend, admin);
  const task = await createAcceptedTask(backend, admin, [member]);
  await admin.post(`/gig-tasks/${task.id}/disburse`, { channel: 'alipay' });
  await backend.runPendingJobs();

  const files = await exportEvidence({
    employeeId: undefined,
    userId: member.session.user.id,
    to: '2026-02-28',
  });

  assert.equal(readRows(files['payment_receipts.xlsx'])[0].Amount, 300);
});

test('holds the gigs of an employee who has closed their account', async () => {
  const gigWorker = await backend.createWorker(admin, { name: '李娜' });
  await createAcceptedTask(backend, admin, [gigWorker]);
  await closeAccount(backend, gigWorker);

  const files = await exportEvidence({ employeeId: gigWorker.employee.id, to: '2026-02-28' });

  assert.equal(readRows(files['gigs.xlsx'])[0].Title, 'Stocktake');
});

test("audits the request, and the download with the zip's SHA-256", async () => {
  await backend.setTime('2026-02-02T09:00:00+08:00');
  const dataExport = await requestEvidence();
  await readArchive(admin, dataExport);

  const [download, request] = (await admin.get('/audit-entries')).items;

  assert.equal(request.action, 'evidence_export_requested');
  assert.equal(download.changes[0].to, (await findEvidenceExport(dataExport)).sha256);
});

test('returns the running export for a repeated request', async () => {
  const [first, second] = await Promise.all([requestEvidence(), requestEvidence()]);

  assert.equal(first.id, second.id);
});

test('reports progress while the job runs', async testContext => {
  const { fileStorage } = backend.dependencies;
  const { writeFile } = fileStorage;
  const dataExport = await requestEvidence();
  let observedExport;
  testContext.mock.method(fileStorage, 'writeFile', async (key, content) => {
    observedExport = await findEvidenceExport(dataExport);
    await writeFile(key, content);
  });

  await backend.runPendingJobs();

  assert.deepEqual([observedExport.status, observedExport.progressPercent], ['running', 88]);
});

test('fails when a stored file is unreadable, and succeeds on retry', async testContext => {
  const rejectRead = () => Promise.reject(new Error('Simulated storage failure'));
  testContext.mock.method(backend.dependencies.fileStorage, 'readFile', rejectRead, { times: 1 });
  testContext.mock.method(backend.dependencies.logger, 'error', () => {});
  const dataExport = await requestEvidence();
  await backend.runPendingJobs();
  assert.equal((await findEvidenceExport(dataExport)).status, 'failed');

  await admin.post(`/data-exports/${dataExport.id}/retry`);
  await backend.runPendingJobs();

  assert.equal((await findEvidenceExport(dataExport)).status, 'ready');
});

test('reports an export without progress for 10 minutes as failed', async () => {
  const dataExport = await requestEvidence();

  await backend.setTime('2026-02-02T08:11:00+08:00');

  assert.equal((await findEvidenceExport(dataExport)).status, 'failed');
});

test("refuses another company's employee", async () => {
  const otherAdmin = await backend.createCompany();

  const response = await otherAdmin.sendRequest('post', '/evidence-exports', {
    employeeId: worker.employeeId,
    ...JANUARY,
  });

  assert.equal(response.status, 404);
});

test('refuses the download of evidence by a worker', async () => {
  const dataExport = await requestEvidence();

  await assert.rejects(readArchive(colleague, dataExport), /404/);
});

test('refuses the unaudited download of a zip through /files', async () => {
  const dataExport = await requestEvidence();
  await backend.runPendingJobs();

  const { fileId } = await findEvidenceExport(dataExport);

  await assert.rejects(admin.downloadFile(`/files/${fileId}`), /404/);
});

test("gives a worker their unmasked profile and none of a colleague's data", async () => {
  const files = await exportOwnData(worker);

  assert.equal(readRows(files['profile.xlsx'])[0]['ID number'], buildResidentId(0));
  assert.doesNotMatch(await readAllText(files), /欧阳岚/);
});

test("translates the tax city of a worker's profile", async () => {
  const files = await exportOwnData(worker);

  assert.equal(readRows(files['profile.xlsx'])[0]['Tax city'], 'Shanghai');
});

test('labels the end of a tax deduction "Final month", as the app does', async () => {
  const otherAdmin = await backend.createCompany();
  const parent = await backend.createWorker(otherAdmin);
  await otherAdmin.post('/tax-deductions', {
    employeeId: parent.employee.id,
    category: 'child_under_3',
    monthlyAmount: '2000',
    fromMonth: '2026-01',
    toMonth: '2026-06',
  });

  const files = await exportOwnData(parent);

  assert.equal(readRows(files['tax_deductions.xlsx'])[0]['Final month'], '2026-06');
});

test('gives a gig worker their tasks and proof photos', async () => {
  const member = await createPoolMember(backend, admin);
  await createAcceptedTask(backend, admin, [member]);

  const files = await exportOwnData(member);

  assert.equal(readRows(files['gigs.xlsx'])[0].Gross, 300);
  assert.ok('gig_photos/1.png' in files);
});

test("gives an Admin without an employee record none of the employees' data", async () => {
  const text = await readAllText(await exportOwnData(admin));

  assert.match(text, new RegExp(admin.session.user.phone));
  assert.doesNotMatch(text, /王喆|欧阳岚/);
});

test("refuses the download of a worker's personal export by an Admin", async () => {
  const dataExport = await worker.post('/personal-exports');

  await assert.rejects(readArchive(admin, dataExport), /404/);
});

test('deletes an export from file storage after 7 days', async () => {
  const dataExport = await requestEvidence();
  await backend.runPendingJobs();
  const { fileId } = await findEvidenceExport(dataExport);
  await backend.setTime('2026-02-09T07:00:00+08:00');
  await backend.runJob('delete-expired-exports');
  assert.equal(await isFileStored(backend, admin, fileId), true);

  await backend.setTime('2026-02-09T09:00:00+08:00');
  await backend.runJob('delete-expired-exports');

  assert.equal(await isFileStored(backend, admin, fileId), false);
});
