import { approvalsTask } from './approvals.js';
import { exitsTask } from './exits.js';
import { failedPaymentsTask } from './failedPayments.js';
import { earnedRewardsTask, gigReviewsTask, missingInvoicesTask, unpaidFeesTask } from './gigs.js';
import { onboardingTask } from './onboarding.js';
import { payrollApprovalTask, payrollDisbursementTask } from './payrollRuns.js';
import { payslipQuestionsTask } from './payslipQuestions.js';
import { unsignedContractsTask } from './unsignedContracts.js';

/**
 * The kinds of pending task, most urgent first. Each has:
 *   kind        names the messages `task_<kind>` and `task_<kind>_detail`, which receives a record
 *   icon        a Feather icon name
 *   statement   selects the pending records in display order, each with `id` and `name`
 *   getTarget(record), listTarget   the `{ screen, params }` that open one record and all of them
 *   formatName(record, language)    optional; replaces `name`
 */
export const TASK_KINDS = [
  failedPaymentsTask,
  payrollApprovalTask,
  payrollDisbursementTask,
  unpaidFeesTask,
  approvalsTask,
  gigReviewsTask,
  payslipQuestionsTask,
  onboardingTask,
  unsignedContractsTask,
  exitsTask,
  earnedRewardsTask,
  missingInvoicesTask,
];
