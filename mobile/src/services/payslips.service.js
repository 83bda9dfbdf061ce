import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

/** Without `employeeId`, the signed-in user's own. */
export function usePayslips(employeeId) {
  return usePagedQuery('/payslips', { employeeId });
}

export function usePayslip(payslipId) {
  return useApiQuery(`/payslips/${payslipId}`);
}

export function useConfirmPayslip(payslipId) {
  return useApiMutation(httpClient => httpClient.post(`/payslips/${payslipId}/confirm`));
}

export function useCreatePayslipQuestion(payslipId) {
  return useApiMutation((httpClient, question) =>
    httpClient.post(`/payslips/${payslipId}/questions`, question),
  );
}

export function useAnswerPayslipQuestion(questionId) {
  return useApiMutation((httpClient, answer) =>
    httpClient.post(`/payslip-questions/${questionId}/answer`, answer),
  );
}
