import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  buildContractEmployeeFields,
  CONTRACT_COMPANY_FIELDS,
  draftContract,
  drawSignature,
  prepareSigning,
  sendContract,
  signDocument,
  uploadPaperContract,
} from '@lingban/dev/testing/documentBuilders';
import { hasValidSeal } from '@lingban/dev/testing/pdfSeal';
import { extractPdfText } from '@lingban/dev/testing/pdfText';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { formatDocumentTitle } from '@lingban/domain/documents/documentTitles';
import sql, { raw } from 'sql-template-tag';
import { assertUsableSeal } from '../../adapters/pdf/seal.js';
import { listDocuments } from './documents.service.js';
import { createDraftContract } from './drafts.service.js';

const backend = await startTestBackend();
const { config, smsSender } = backend.dependencies;
const { idNumber } = buildContractEmployeeFields();

async function createParties(employeeFields) {
  const admin = await backend.createCompany(CONTRACT_COMPANY_FIELDS);
  const worker = await backend.createWorker(admin, { ...buildContractEmployeeFields(), ...employeeFields });
  return { admin, worker, employeeId: worker.employee.id };
}

async function createSentContract(employeeFields) {
  const parties = await createParties(employeeFields);
  return { ...parties, document: await sendContract(parties.admin, parties.employeeId) };
}

async function createSignedContract(employeeFields) {
  const { document, ...parties } = await createSentContract(employeeFields);
  return { ...parties, original: document, document: await signDocument(backend, parties.worker, document) };
}

/** Removes whitespace, because lines wrap anywhere. */
async function readPdfText(client, url) {
  return (await extractPdfText(await client.downloadFile(url))).replace(/\s/g, '');
}

async function readVerificationPage({ verificationCode }) {
  return (await backend.anonymous.sendRequest('get', `/verify/${verificationCode}`)).text;
}

function assertRefusal(response, status, code) {
  assert.deepEqual([response.status, response.body.code], [status, code]);
}

describe('templates', () => {
  test('lists the seven built-in templates for a new company', async () => {
    const admin = await backend.createCompany();

    const { items } = await admin.get('/document-templates');

    assert.deepEqual(
      items.map(template => template.title),
      ['劳动合同', '非全日制用工协议', '劳务服务协议', '在职证明', '收入证明', '离职证明', '确认书'],
    );
  });

  test('gives every built-in template an English name', async () => {
    const admin = await backend.createCompany();

    const { items } = await admin.get('/document-templates');

    assert.deepEqual(
      items.filter(template => template.name === template.title),
      [],
    );
  });

  test("finds a document by its template's English name", async () => {
    const { admin, employeeId } = await createParties();
    await draftContract(admin, employeeId);
    await admin.post('/documents', { templateId: 'income_certificate', employeeId });

    const { items } = await admin.get('/documents', { search: 'fixed-term' });

    assert.deepEqual(
      items.map(document => document.title),
      ['劳动合同'],
    );
  });

  test('keeps the English name of a built-in template whose text is edited', async () => {
    const admin = await backend.createCompany();

    const template = await admin.patch('/document-templates/fixed_term_contract', {
      body: '{{姓名}}的新条款',
    });

    assert.equal(template.name, 'Fixed-term contract');
  });

  describe("a company's own template with the title of a built-in one", () => {
    const title = '劳动合同';

    async function createOwnTemplate() {
      const parties = await createParties();
      const template = await parties.admin.post('/document-templates', {
        kind: 'other',
        title,
        body: '{{姓名}}',
      });
      return { ...parties, template };
    }

    async function sendOwnDocument() {
      const { admin, worker, employeeId, template } = await createOwnTemplate();
      const draft = await admin.post('/documents', { templateId: template.id, employeeId });
      return { admin, worker, document: await admin.post(`/documents/${draft.id}/send`) };
    }

    test('keeps the title as its English name', async () => {
      const { template } = await createOwnTemplate();

      assert.equal(template.name, title);
    });

    test('keeps the title on a document', async () => {
      const { document } = await sendOwnDocument();

      assert.equal(formatDocumentTitle(document, 'en'), title);
    });

    test('keeps the title on a document after the template is deleted', async () => {
      const { admin, employeeId, template } = await createOwnTemplate();
      const draft = await admin.post('/documents', { templateId: template.id, employeeId });

      await admin.delete(`/document-templates/${template.id}`);

      assert.equal(formatDocumentTitle(await admin.get(`/documents/${draft.id}`), 'en'), title);
    });

    test("does not stop the translation of the built-in template's documents", async () => {
      const { admin, employeeId } = await createOwnTemplate();

      const draft = await draftContract(admin, employeeId);

      assert.equal(formatDocumentTitle(draft, 'en'), 'Fixed-term contract');
    });

    test('keeps the title on a batch', async () => {
      const { admin, employeeId, template } = await createOwnTemplate();

      const batch = await admin.post('/document-batches', {
        templateId: template.id,
        employeeIds: [employeeId],
      });

      assert.equal(formatDocumentTitle(batch, 'en'), title);
    });

    test("labels a batch's count in the audit log", async () => {
      const { admin, employeeId, template } = await createOwnTemplate();
      await admin.post('/document-batches', { templateId: template.id, employeeIds: [employeeId] });

      const { items } = await admin.get('/audit-entries', { limit: 1 });

      assert.equal(items[0].changes[0].label, 'Documents');
    });

    test('keeps the title in the signing request', async () => {
      const { worker } = await sendOwnDocument();

      const { items } = await worker.get('/notifications');

      assert.equal(items[0].body, 'Read and sign "劳动合同".');
    });

    test('keeps the title in the audit entries of saving, drafting and sending', async () => {
      const { admin } = await sendOwnDocument();

      const { items } = await admin.get('/audit-entries', { limit: 3 });

      assert.deepEqual(
        items.map(entry => entry.recordName),
        [title, title, title],
      );
    });
  });

  test('applies an edit to new drafts only', async () => {
    const { admin, employeeId } = await createParties();
    const earlierDraft = await draftContract(admin, employeeId);

    await admin.patch('/document-templates/fixed_term_contract', { body: '{{姓名}}的新条款' });

    const laterDraft = await draftContract(admin, employeeId);
    assert.match(await readPdfText(admin, `/documents/${laterDraft.id}/preview`), /王喆的新条款/);
    assert.doesNotMatch(await readPdfText(admin, `/documents/${earlierDraft.id}/preview`), /新条款/);
  });

  test('restores the text of a built-in template when it is deleted', async () => {
    const admin = await backend.createCompany();
    await admin.patch('/document-templates/confirmation', { body: '新条款' });

    await admin.delete('/document-templates/confirmation');

    assert.match(await readPdfText(admin, '/document-templates/confirmation/preview'), /本人【姓名】已阅读/);
  });

  test('asks for a field that no record holds, and prints its value', async () => {
    const { admin, employeeId } = await createParties();
    const template = await admin.post('/document-templates', {
      kind: 'other',
      title: 'Receipt',
      body: '{{Name}}, hired {{Hire date}}, has {{constructor}}',
    });
    const [field] = template.formFields;

    const document = await sendContract(admin, employeeId, {
      templateId: template.id,
      fields: { [field.key]: 'locker 7' },
    });

    assert.match(await readPdfText(admin, document.fileUrl), /王喆,hired1Jan2026,haslocker7/);
  });

  for (const body of [
    '{{姓名',
    '{{#用途}}未闭合',
    '{{> partial}}',
    '{{{姓名}}}',
    '{{a.b}}',
    '{{}}',
    '{{#a}}'.repeat(2000),
  ]) {
    test(`refuses the template text ${body.slice(0, 14)} at its field`, async () => {
      const admin = await backend.createCompany();

      const response = await admin.sendRequest('post', '/document-templates', {
        kind: 'other',
        title: 'Test',
        body,
      });

      assert.deepEqual([response.status, Object.keys(response.body.fields)], [422, ['body']]);
    });
  }
});

describe('drafts', () => {
  test('names what the company settings, the record and the draft lack', async () => {
    const admin = await backend.createCompany();
    const employee = await backend.createEmployee(admin);

    const draft = await draftContract(admin, employee.id, { termEnd: null });

    assert.deepEqual(
      draft.problems.map(problem => problem.message),
      [
        'Company settings lack: Company address, Legal representative. An Admin can add them.',
        'The record of 王喆 lacks: ID number, Home address, Job title.',
        'This document still needs: End date.',
      ],
    );
    assertRefusal(
      await admin.sendRequest('post', `/documents/${draft.id}/send`),
      422,
      'document_company_incomplete',
    );
  });

  test('refuses an unlawful probation and keeps the draft as it was', async () => {
    const { admin, employeeId } = await createParties();
    const draft = await draftContract(admin, employeeId);

    const response = await admin.sendRequest('put', `/documents/${draft.id}`, {
      termEnd: '2026-12-31',
      probationEnd: '2026-03-01',
    });

    assert.match(response.body.fields.probationEnd, /2-month limit.*28 Feb 2026/);
    assert.equal((await admin.get(`/documents/${draft.id}`)).termEnd, '2028-12-31');
  });

  test('refuses a second probation in a renewal', async () => {
    const { admin, employeeId } = await createParties();
    await uploadPaperContract(admin, employeeId, { termEnd: '2026-12-31', probationEnd: '2026-01-31' });

    await assert.rejects(
      draftContract(admin, employeeId, { termStart: '2027-01-01', probationEnd: '2027-01-31' }),
      /probation_repeated/,
    );
  });

  test('refuses a term that ends before the hire date', async () => {
    const { admin, employeeId } = await createParties();

    await assert.rejects(
      draftContract(admin, employeeId, { termEnd: '2025-12-31' }),
      /422.*term_end_before_start/,
    );
  });

  for (const [workerType, expected] of [
    ['fulltime', ['劳动合同', '2026-12-31']],
    ['parttime', ['非全日制用工协议', '2026-12-31']],
    ['dispatched', null],
  ]) {
    test(`drafts ${expected?.[0] ?? 'no contract'} for a ${workerType} hire`, async () => {
      const admin = await backend.createCompany();
      const employee = await backend.createEmployee(admin, { workerType });

      const draft = await backend.runAsUser(admin, context => createDraftContract(context, employee.id));

      assert.deepEqual(draft && [draft.title, draft.termEnd], expected);
    });
  }

  test('hides a draft from its recipient', async () => {
    const { admin, worker, employeeId } = await createParties();
    const draft = await draftContract(admin, employeeId);

    assert.deepEqual((await worker.get('/documents')).items, []);
    assert.equal((await worker.sendRequest('get', `/documents/${draft.id}`)).status, 404);
  });

  test('masks the ID number in a preview', async () => {
    const { admin, employeeId } = await createParties();
    const draft = await draftContract(admin, employeeId);

    const text = await readPdfText(admin, `/documents/${draft.id}/preview`);

    assert.ok(text.includes(idNumber.slice(-4)) && !text.includes(idNumber));
  });
});

describe('sending', () => {
  test('fills the contract from the record', async () => {
    const { admin, employeeId } = await createParties();

    const document = await sendContract(admin, employeeId, { probationEnd: '2026-06-30' });

    const text = await readPdfText(admin, document.fileUrl);
    const expectedParts = [
      '陈思远',
      idNumber,
      '示例路6号',
      '自2026年1月1日起至2028年12月31日止',
      '至2026年6月30日止',
      '岗位为会计，工作地点为上海',
      '实行标准工时制。',
      '每月人民币10,000.00元',
    ];
    assert.deepEqual(
      expectedParts.filter(part => !text.includes(part)),
      [],
    );
  });

  test('keeps the PDF and its SHA-256 when the record changes', async () => {
    const { admin, worker, employeeId, document } = await createSentContract();

    await admin.patch(`/employees/${employeeId}`, { jobTitle: '出纳' });

    const content = await worker.downloadFile((await worker.get(`/documents/${document.id}`)).fileUrl);
    assert.equal(createHash('sha256').update(content).digest('hex'), document.sha256);
  });

  test('asks for the signature by SMS and notification', async () => {
    const { worker, document } = await createSentContract();

    await backend.runPendingJobs();

    const [notification] = (await worker.get('/notifications')).items;
    assert.deepEqual(notification.target, { screen: 'Document', params: { documentId: document.id } });
    assert.ok(
      smsSender
        .listMessages(worker.employee.phone)
        .some(({ text }) => text.includes('asks you to sign "Fixed-term contract"')),
    );
  });

  test('sends a template of 20,000 characters without a break', async () => {
    const { admin, employeeId } = await createParties();
    await admin.patch('/document-templates/fixed_term_contract', { body: '_'.repeat(20_000) });

    const document = await sendContract(admin, employeeId);

    assert.equal((await readPdfText(admin, document.fileUrl)).match(/_/g).length, 20_000);
  });

  test('refuses a document that its fields make longer than 30,000 characters', async () => {
    const { admin, employeeId } = await createParties();
    await admin.patch('/document-templates/fixed_term_contract', { body: '{{用途}}'.repeat(16) });

    await assert.rejects(
      sendContract(admin, employeeId, { fields: { purpose: '字'.repeat(2000) } }),
      /422.*document_too_long/,
    );
  });

  test('sends one reminder a day', async () => {
    const { admin, document } = await createSentContract();
    const sendReminder = () => admin.sendRequest('post', `/documents/${document.id}/remind`);

    const statuses = [(await sendReminder()).status, (await sendReminder()).status];
    await backend.setTime('2026-03-03T00:01:00+08:00');
    statuses.push((await sendReminder()).status);

    assert.deepEqual(statuses, [200, 409, 200]);
  });

  test('removes a withdrawn PDF from its recipient', async () => {
    const { admin, worker, document } = await createSentContract();

    const withdrawn = await admin.post(`/documents/${document.id}/withdraw`);

    assert.equal(withdrawn.status, 'draft');
    assert.equal((await worker.sendRequest('get', document.fileUrl)).status, 404);
  });

  test("audits the Admin's download of the PDF, and not the recipient's", async () => {
    const { admin, worker, document } = await createSentContract();

    await worker.downloadFile(document.fileUrl);
    await admin.downloadFile(document.fileUrl);

    const { items } = await admin.get('/audit-entries');
    assert.deepEqual(
      items.slice(0, 2).map(entry => entry.action),
      ['document_downloaded', 'document_sent'],
    );
  });

  test('does not serve the PDF at /files, where a download is not audited', async () => {
    const { admin, document } = await createSentContract();

    const response = await admin.sendRequest('get', `/files/${document.fileUrl.split('/').at(-1)}`);

    assert.equal(response.status, 404);
  });

  test('hides a document and its PDF from a colleague and from another company', async () => {
    const { admin, employeeId, document } = await createSentContract();

    for (const client of [await backend.createWorker(admin), await backend.createCompany()]) {
      assert.deepEqual((await client.get('/documents', { employeeId })).items, []);
      assert.equal((await client.sendRequest('get', `/documents/${document.id}`)).status, 404);
      assert.equal((await client.sendRequest('get', document.fileUrl)).status, 404);
    }
  });
});

describe('a page that changes while it is read', () => {
  /** Calls `applyChange` between the statements for the page's keys and for its rows. */
  function listDuringChange(client, applyChange) {
    return backend.runAsUser(client, context => {
      async function queryAfterChange(statement) {
        await applyChange();
        return context.db.queryRows(statement);
      }
      const db = { ...context.db, prepared: { queryRows: queryAfterChange } };
      return listDocuments({ ...context, db }, { limit: 1 });
    });
  }

  test('keeps its next page if a draft is deleted', async () => {
    const { admin, employeeId } = await createParties();
    await uploadPaperContract(admin, employeeId);
    const draft = await draftContract(admin, employeeId);

    const { nextCursor } = await listDuringChange(admin, () => admin.delete(`/documents/${draft.id}`));

    assert.notEqual(nextCursor, null);
  });

  test('hides a withdrawn document from its recipient', async () => {
    const { admin, worker, document } = await createSentContract();

    const { items } = await listDuringChange(worker, () => admin.post(`/documents/${document.id}/withdraw`));

    assert.deepEqual(items, []);
  });
});

describe('batches', () => {
  test('sends each complete draft once, and leaves an incomplete one as a draft', async () => {
    const { admin, worker } = await createParties();
    await backend.createEmployee(admin, { name: '缺资料' });
    const batch = await admin.post('/document-batches', {
      templateId: 'fixed_term_contract',
      departmentId: worker.employee.departmentId,
      termEnd: '2028-12-31',
    });

    const { queuedCount } = await admin.post(`/document-batches/${batch.id}/send`);
    await admin.post(`/document-batches/${batch.id}/send`);
    await backend.runPendingJobs();

    const { items } = await admin.get('/documents', { batchId: batch.id });
    assert.equal(queuedCount, 2);
    assert.deepEqual(
      items.map(item => [item.recipientName, item.status, item.isQueued]),
      [
        ['缺资料', 'draft', false],
        ['王喆', 'sent', false],
      ],
    );
    assert.equal((await worker.get('/notifications')).items.length, 1);
  });

  test("drafts for those of a department's staff whom the template suits", async () => {
    const admin = await backend.createCompany();
    const { departmentId } = await backend.createEmployee(admin);
    await backend.createEmployee(admin, { workerType: 'parttime' });
    await backend.createEmployee(admin, { workerType: 'dispatched' });

    const batches = await Promise.all(
      ['fixed_term_contract', 'employment_certificate', 'confirmation'].map(templateId =>
        admin.post('/document-batches', { templateId, departmentId }),
      ),
    );

    assert.deepEqual(
      batches.map(batch => batch.totalCount),
      [1, 2, 3],
    );
  });

  test('deletes its drafts and keeps what was sent', async () => {
    const { admin, employeeId } = await createParties();
    const employeeIds = [employeeId, (await backend.createEmployee(admin)).id];
    const batch = await admin.post('/document-batches', { templateId: 'income_certificate', employeeIds });
    await admin.post(`/document-batches/${batch.id}/send`);
    await backend.runPendingJobs();

    await admin.delete(`/document-batches/${batch.id}/drafts`);

    assert.deepEqual(
      (await admin.get('/documents')).items.map(item => item.status),
      ['sent'],
    );
  });

  test('continues in further jobs until the batch is sent', async () => {
    const admin = await backend.createCompany();
    const { id: departmentId } = await admin.post('/departments', { name: 'Store' });
    await Promise.all(Array.from({ length: 21 }, () => backend.createEmployee(admin, { departmentId })));
    const batch = await admin.post('/document-batches', {
      templateId: 'confirmation',
      departmentId,
      fields: { statement: '已收到员工手册' },
    });

    await admin.post(`/document-batches/${batch.id}/send`);
    await backend.runPendingJobs();

    assert.equal((await admin.get(`/document-batches/${batch.id}`)).sentCount, 21);
  });

  test('does not send a contract whose probation is unlawful', async () => {
    const { admin, employeeId } = await createParties();
    const batch = await admin.post('/document-batches', {
      templateId: 'fixed_term_contract',
      employeeIds: [employeeId],
      termEnd: '2026-12-31',
      probationEnd: '2026-06-30',
    });

    await admin.post(`/document-batches/${batch.id}/send`);
    await backend.runPendingJobs();

    assert.equal((await admin.get(`/document-batches/${batch.id}`)).draftCount, 1);
  });
});

describe('signing', () => {
  test('files a PDF with an embedded font from which 喆 and 䶮 can be extracted', async () => {
    const { admin, document } = await createSignedContract({ name: '刘喆䶮' });

    assert.equal(document.status, 'signed');
    assert.ok((await admin.downloadFile(document.fileUrl)).includes('/FontFile2'));
    assert.match(await readPdfText(admin, document.fileUrl), /^劳动合同.*乙方（劳动者）：刘喆䶮/);
  });

  test("adds an evidence page with the signer's phone and the original's hash", async () => {
    const { worker, original, document } = await createSignedContract();

    assert.match(
      await readPdfText(worker, document.fileUrl),
      new RegExp(`签署记录.*${worker.employee.phone}.*${original.sha256}`),
    );
  });

  test('seals the PDF so that one changed byte fails the seal', async () => {
    const { admin, document } = await createSignedContract();
    const content = await admin.downloadFile(document.fileUrl);
    const changeByte = index => Buffer.from(content).fill(255 - content[index], index, index + 1);

    const results = [content, changeByte(2000), changeByte(content.length - 3)].map(pdf =>
      hasValidSeal(pdf, config.documentSeal.certificate),
    );

    assert.deepEqual(results, [true, false, false]);
  });

  test('ends the dashboard task that opens the unsigned contract', async () => {
    const { admin, worker, document } = await createSentContract();
    const hasTask = async () =>
      JSON.stringify(await admin.get('/dashboard')).includes(`"documentId":"${document.id}"`);
    assert.equal(await hasTask(), true);

    await signDocument(backend, worker, document);

    assert.equal(await hasTask(), false);
  });

  test('prints markup in a name as text', async () => {
    const name = '<b>{{证件号码}}</b>&amp;)Tj(';

    const { admin, document } = await createSignedContract({ name });

    assert.ok((await readPdfText(admin, document.fileUrl)).includes(`乙方（劳动者）：${name}`));
  });

  test('refuses a code that was sent for an earlier PDF', async () => {
    const { admin, worker, document } = await createSentContract();
    const signing = await prepareSigning(backend, worker, document);
    await admin.post(`/documents/${document.id}/withdraw`);
    const { sha256 } = await admin.post(`/documents/${document.id}/send`);
    const path = `/documents/${document.id}/sign`;

    assertRefusal(await worker.sendRequest('post', path, signing), 409, 'document_changed');
    assertRefusal(await worker.sendRequest('post', path, { ...signing, sha256 }), 422, 'code_incorrect');
  });

  test('refuses to sign without agreement to the electronic form', async () => {
    const { worker, document } = await createSentContract();
    const signing = await prepareSigning(backend, worker, document);

    const response = await worker.sendRequest('post', `/documents/${document.id}/sign`, {
      ...signing,
      agreesToElectronicForm: false,
    });

    assert.deepEqual(response.body.fields, { agreesToElectronicForm: 'Agree to sign electronically first' });
  });

  for (const [description, signature] of [
    ['blank', drawSignature(0)],
    ['damaged', drawSignature().fill(7, 100, 200)],
  ]) {
    test(`refuses a ${description} signature without using up the code`, async () => {
      const { worker, document } = await createSentContract();
      const signing = await prepareSigning(backend, worker, document, signature);
      const path = `/documents/${document.id}/sign`;

      assertRefusal(await worker.sendRequest('post', path, signing), 422, 'signature_unreadable');

      const { url } = await worker.uploadFile('signature.png', drawSignature());
      assert.equal((await worker.post(path, { ...signing, signatureUrl: url })).status, 'signed');
    });
  }

  test('refuses to let an Admin sign for the employee', async () => {
    const { admin, document } = await createSentContract();

    await assert.rejects(signDocument(backend, admin, document), /403.*document_signer_required/);
  });

  test('signs once when two requests arrive together', async () => {
    const { worker, document } = await createSentContract();
    const signing = await prepareSigning(backend, worker, document);

    const responses = await Promise.all(
      [1, 2].map(() => worker.sendRequest('post', `/documents/${document.id}/sign`, signing)),
    );

    assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
  });

  test('lets a user without an employee record sign their own document', async () => {
    const admin = await backend.createCompany();
    const leader = await backend.inviteUser(admin, { name: '马国强', role: 'leader' });
    const template = await admin.post('/document-templates', {
      kind: 'other',
      title: '安全须知',
      body: '{{手机号}}',
    });
    const draft = await admin.post('/documents', { templateId: template.id, userId: leader.session.user.id });

    await signDocument(backend, leader, await admin.post(`/documents/${draft.id}/send`));

    assert.deepEqual(
      (await leader.get('/documents')).items.map(item => item.status),
      ['signed'],
    );
  });
});

describe('a signed document', () => {
  test('cannot be changed through the API', async () => {
    const { admin, document } = await createSignedContract();
    const path = `/documents/${document.id}`;

    for (const [method, suffix] of [
      ['put', ''],
      ['delete', ''],
      ['post', '/send'],
      ['post', '/withdraw'],
    ]) {
      assertRefusal(await admin.sendRequest(method, path + suffix, {}), 409, 'document_is_signed');
    }
    assert.deepEqual(await admin.get(path), document);
  });

  test('cannot be changed by SQL', async () => {
    const { admin } = await createSignedContract();
    const statements = [
      "UPDATE documents SET title = 'Changed'",
      "UPDATE documents SET term_end = '2030-01-01'",
      'UPDATE documents SET signed_file_id = original_file_id',
      "UPDATE documents SET status = 'sent', signed_at = NULL, signed_file_id = NULL",
      "UPDATE documents SET status = 'voided', voided_at = now(), void_reason = 'Error', title = 'Changed'",
      'DELETE FROM documents',
      "UPDATE files SET sha256 = 'changed'",
    ];

    for (const statement of statements) {
      await assert.rejects(
        backend.runAsUser(admin, ({ db }) => db.executeStatement(raw(statement))),
        /immutable/,
        statement,
      );
    }
  });

  test('keeps its file when it is voided with a reason', async () => {
    const { admin, worker, document } = await createSignedContract();
    const path = `/documents/${document.id}`;

    assert.equal((await admin.sendRequest('post', `${path}/void`, { reason: ' ' })).status, 422);
    await admin.post(`${path}/void`, { reason: 'Wrong salary' });

    const { status, voidReason, sha256 } = await worker.get(path);
    assert.deepEqual([status, voidReason, sha256], ['voided', 'Wrong salary', document.sha256]);
  });

  test('cannot be restored by SQL once it is voided', async () => {
    const { admin, employeeId } = await createParties();
    const document = await uploadPaperContract(admin, employeeId);
    await admin.post(`/documents/${document.id}/void`, { reason: 'Wrong file' });

    const statement = sql`UPDATE documents SET status = 'signed', voided_at = NULL, void_reason = NULL`;

    await assert.rejects(
      backend.runAsUser(admin, ({ db }) => db.executeStatement(statement)),
      /immutable/,
    );
  });

  test('keeps the title of a paper contract untranslated', async () => {
    const { admin, employeeId } = await createParties();

    const document = await uploadPaperContract(admin, employeeId, { title: '劳动合同' });

    assert.equal(formatDocumentTitle(document, 'en'), '劳动合同');
  });

  test('is filed from paper with its term, and its employee can download it', async () => {
    const { admin, worker, employeeId } = await createParties();

    const document = await uploadPaperContract(admin, employeeId, {
      termEnd: '2026-12-31',
      probationEnd: '2026-02-28',
    });

    assert.deepEqual(
      [document.status, document.termStart, document.termEnd, document.probationEnd],
      ['signed', '2026-01-01', '2026-12-31', '2026-02-28'],
    );
    assert.deepEqual(await worker.downloadFile(document.fileUrl), drawSignature());
  });
});

describe('the verification page', () => {
  test('shows the status and both hashes, and no personal data', async () => {
    const { admin, worker, original, document } = await createSignedContract();
    await admin.post(`/documents/${document.id}/void`, { reason: 'A private reason' });

    const html = await readVerificationPage(document);

    assert.ok(['Voided', original.sha256, document.sha256].every(text => html.includes(text)));
    assert.deepEqual(
      ['王喆', idNumber, worker.employee.phone, 'A private reason'].filter(text => html.includes(text)),
      [],
    );
  });

  test('reports an earlier PDF as withdrawn after the document is sent again', async () => {
    const { admin, document } = await createSentContract();
    await admin.post(`/documents/${document.id}/withdraw`);
    await admin.post(`/documents/${document.id}/send`);

    assert.match(await readVerificationPage(document), /Withdrawn before signing/);
  });

  test('shows markup in the company name as text', async () => {
    const admin = await backend.createCompany({ ...CONTRACT_COMPANY_FIELDS, name: '<b>青禾</b>' });
    const employee = await backend.createEmployee(admin, buildContractEmployeeFields());

    assert.match(
      await readVerificationPage(await sendContract(admin, employee.id)),
      /&lt;b&gt;青禾&lt;\/b&gt;/,
    );
  });

  test('answers 404 for an unknown code', async () => {
    assert.equal((await backend.anonymous.sendRequest('get', '/verify/AAAABBBBCCCCDDDD')).status, 404);
  });
});

describe('the start-up check of the seal', () => {
  test('refuses a certificate of another key', () => {
    const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    });

    assert.throws(
      () => assertUsableSeal({ ...config.documentSeal, privateKey }, new Date()),
      /was not issued for/,
    );
  });

  test('refuses an expired certificate', () => {
    assert.throws(() => assertUsableSeal(config.documentSeal, new Date('2200-01-01')), /expired/);
  });
});
