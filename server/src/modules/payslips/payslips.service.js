// A payslip is a pay line of an approved run, and has the line's ID.
import { indexBy } from '@lingban/domain/collections';
import { formatMonth } from '@lingban/domain/formatting';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { ConflictError, NotFoundError, requireRecord } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { getCompany } from '../companies/companies.service.js';
import { createNotifications, notifyManagers } from '../notifications/notifications.service.js';
import { getPayLine, listApprovedLines } from '../payroll-runs/payLines.service.js';
import {
  insertConfirmation,
  insertQuestion,
  lockQuestion,
  selectConfirmations,
  selectQuestions,
  updateAnswer,
} from './payslips.queries.js';

/** Leaves out the fields that are for HR's review. */
async function buildPayslips(db, lines) {
  const confirmations = indexBy(
    await selectConfirmations(
      db,
      lines.map(line => line.id),
    ),
    row => row.payLineId,
  );
  return lines.map(({ blockers, flags, ...line }) => ({
    ...line,
    confirmedAt: confirmations.get(line.id)?.confirmedAt ?? null,
  }));
}

export async function listPayslips(context, query) {
  const employeeId = query.employeeId ?? context.actor.employeeId;
  assertEmployeeAccess(context, employeeId);
  const { items, nextCursor } = await listApprovedLines(context, employeeId, query);
  return { items: await buildPayslips(context.db, items), nextCursor };
}

export async function getPayslip(context, payslipId) {
  const line = await getPayLine(context, payslipId);
  assertEmployeeAccess(context, line.employeeId);
  if (line.runState !== 'approved') {
    throw new NotFoundError(line.runState === 'voided' ? 'payslip_voided' : 'not_found');
  }
  const [payslip] = await buildPayslips(context.db, [line]);
  return { ...payslip, questions: await selectQuestions(context.db, payslipId) };
}

export async function getPayslipPdf(context, payslipId) {
  const payslip = await getPayslip(context, payslipId);
  const company = await getCompany(context);
  // Loaded on first use, because pdfkit is large.
  const { renderPayslipPdf } = await import('./payslipPdf.js');
  return renderPayslipPdf(context, payslip, company.name);
}

async function getOwnPayslip(context, payslipId) {
  const payslip = await getPayslip(context, payslipId);
  if (payslip.employeeId !== context.actor.employeeId) {
    throw new NotFoundError();
  }
  return payslip;
}

function recordPayslipAuditEntry(context, action, { id, employeeId, month }) {
  const recordName = formatMonth(month, context.language);
  return recordAuditEntry(context, { action, recordType: 'pay_line', recordId: id, recordName, employeeId });
}

export async function confirmPayslip(context, payslipId) {
  const payslip = await getOwnPayslip(context, payslipId);
  if ((await insertConfirmation(context.db, payslipId)) > 0) {
    await recordPayslipAuditEntry(context, 'payslip_confirmed', payslip);
  }
  return getPayslip(context, payslipId);
}

export async function createPayslipQuestion(context, payslipId, fields) {
  const payslip = await getOwnPayslip(context, payslipId);
  const question = await insertQuestion(context.db, payslipId, fields.question);
  if (!question) {
    throw new ConflictError('payslip_question_open');
  }
  await recordPayslipAuditEntry(context, 'payslip_question_created', payslip);
  await notifyManagers(context, {
    kind: 'payslip_question',
    parameters: { name: payslip.employeeName, month: payslip.month },
    target: { screen: 'PayLine', params: { payLineId: payslipId } },
  });
  return question;
}

export async function answerPayslipQuestion(context, questionId, { answer }) {
  const question = requireRecord(await lockQuestion(context.db, questionId));
  if (question.answer) {
    throw new ConflictError('payslip_question_answered');
  }
  const payslip = await getPayslip(context, question.payLineId);
  await recordPayslipAuditEntry(context, 'payslip_question_answered', payslip);
  await createNotifications(context, [
    {
      employeeId: payslip.employeeId,
      kind: 'payslip_answer',
      parameters: { month: payslip.month },
      target: { screen: 'Payslip', params: { payslipId: payslip.id } },
    },
  ]);
  return updateAnswer(context.db, questionId, answer);
}
