import { addDays, addMonthsToDate, toInstant } from '@lingban/domain/dates';
import { getPeriodEnd } from '@lingban/domain/documents/probation';
import { renderPdf } from '@lingban/server/adapters/pdf/pdfDocument';
import { draftContract, sendContract, signDocument } from '../../testing/documentBuilders.js';

// The length in months of each contract that was signed on paper at hiring. `null` is open-ended.
const PAPER_TERM_MONTHS = {
  admin: null,
  hr: 60,
  interviewer: 60,
  employee: 21,
  buyer: 36,
  chef: null,
  cook: 36,
  kitchenHand: 12,
  headWaiter: 36,
  waiter: 8,
  storekeeper: 36,
};

async function addHomeAddresses({ admin, employees, selectText }) {
  for (const [index, { id }] of Object.values(employees).entries()) {
    await admin.patch(`/employees/${id}`, {
      address: selectText(`上海市普陀区示例路 ${index + 1} 号`, `${index + 1} Sample Road, Putuo, Shanghai`),
    });
  }
}

async function filePaperContracts({ clients, employees, selectText }) {
  const title = selectText('劳动合同', 'Labour contract');
  for (const [key, termMonths] of Object.entries(PAPER_TERM_MONTHS)) {
    const { id: employeeId, name, hireDate } = employees[key];
    const scan = await renderPdf({ title, createdAt: toInstant(hireDate) }, document =>
      document
        .fontSize(16)
        .text(selectText(`${name}的纸质劳动合同（示例）`, `Sample paper contract of ${name}`)),
    );
    const { url: fileUrl } = await clients.hr.uploadFile(`${title}-${name}.pdf`, scan);
    const termEnd = termMonths && getPeriodEnd(hireDate, termMonths);
    await clients.hr.post('/documents/paper', {
      employeeId,
      kind: 'contract',
      title,
      fileUrl,
      signedDate: hireDate,
      termEnd,
    });
  }
}

function sendRenewal({ clients, employees }, key, termMonths) {
  const termStart = addDays(getPeriodEnd(employees[key].hireDate, PAPER_TERM_MONTHS[key]), 1);
  return sendContract(clients.hr, employees[key].id, {
    termStart,
    termEnd: getPeriodEnd(termStart, termMonths),
  });
}

async function signContracts(demo) {
  const { backend, clients, employees, selectText } = demo;
  const agreement = await sendContract(clients.hr, employees.partTimer.id, {
    templateId: 'parttime_agreement',
    termEnd: null,
  });
  await signDocument(backend, clients.partTimer, agreement);

  const { id } = await signDocument(backend, clients.waiter, await sendRenewal(demo, 'waiter', 12));
  await clients.hr.post(`/documents/${id}/void`, {
    reason: selectText(
      '期限应为三年，双方同意重签',
      'The term should be three years. Both sides agreed to sign again.',
    ),
  });
  await signDocument(backend, clients.waiter, await sendRenewal(demo, 'waiter', 36));
}

async function sendHandbookConfirmations({ backend, clients, departments, selectText }) {
  const batch = await clients.hr.post('/document-batches', {
    templateId: 'confirmation',
    departmentId: departments.kitchen.id,
    fields: {
      statement: selectText(
        '本人已收到并学习《后厨安全操作手册》。',
        'I have received and read the kitchen safety handbook.',
      ),
    },
  });
  await clients.hr.post(`/document-batches/${batch.id}/send`);
  await backend.runPendingJobs();
  const { items } = await clients.chef.get('/documents', { batchId: batch.id });
  await signDocument(backend, clients.chef, items[0]);
}

/** Leaves a renewal for `employee` to sign, and a draft for the joiner, whose record has no address. */
export async function seedStep(demo) {
  const { backend, clients, extraEmployees, startDate, today } = demo;
  await backend.setTime(toInstant(startDate, '10:00'));
  await addHomeAddresses(demo);
  await filePaperContracts(demo);

  await backend.setTime(toInstant(addMonthsToDate(today, -2), '15:00'));
  await signContracts(demo);

  await backend.setTime(toInstant(addDays(today, -1), '11:00'));
  await sendHandbookConfirmations(demo);
  await sendRenewal(demo, 'employee', 36);

  await backend.setTime(demo.now);
  const { id, hireDate } = extraEmployees.joiner;
  await draftContract(clients.hr, id, {
    termEnd: getPeriodEnd(hireDate, 36),
    probationEnd: getPeriodEnd(hireDate, 3),
  });
}
