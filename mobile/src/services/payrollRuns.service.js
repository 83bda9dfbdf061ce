import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function usePayrollRuns() {
  return usePagedQuery('/payroll-runs');
}

export function usePayrollRun(runId) {
  return useApiQuery(`/payroll-runs/${runId}`);
}

export function usePayLines(runId, filters) {
  return usePagedQuery(`/payroll-runs/${runId}/lines`, filters);
}

export function useExcludedEmployees(runId) {
  return usePagedQuery(`/payroll-runs/${runId}/excluded-employees`);
}

export function usePayLine(payLineId) {
  return useApiQuery(`/pay-lines/${payLineId}`);
}

export function useCreatePayrollRun() {
  return useApiMutation((httpClient, run) => httpClient.post('/payroll-runs', run, BULK_REQUEST_CONFIG));
}

export function useDeletePayrollRun(runId) {
  return useApiMutation(httpClient => httpClient.delete(`/payroll-runs/${runId}`));
}

function useRunAction(runId, action) {
  return useApiMutation((httpClient, body) =>
    httpClient.post(`/payroll-runs/${runId}/${action}`, body, BULK_REQUEST_CONFIG),
  );
}

export function useRecalculateRun(runId) {
  return useRunAction(runId, 'recalculate');
}

export function useZeroOpeningBalances(runId) {
  return useRunAction(runId, 'zero-opening-balances');
}

export function useConfirmNegativeNets(runId) {
  return useRunAction(runId, 'confirm-negative-nets');
}

export function useApproveRun(runId) {
  return useRunAction(runId, 'approve');
}

export function useVoidRun(runId) {
  return useRunAction(runId, 'void');
}

export function useDisburseRun(runId) {
  return useRunAction(runId, 'disburse');
}

/** Returns the `onRetry(paymentId, channel)` of the payment components. A line's payment has the line's ID. */
export function useRetryPayLine() {
  const { mutateAsync } = useApiMutation((httpClient, { payLineId, channel }) =>
    httpClient.post(`/pay-lines/${payLineId}/retry`, { channel }),
  );
  return (payLineId, channel) => mutateAsync({ payLineId, channel });
}

export function useOverrideContributions(payLineId) {
  return useApiMutation((httpClient, override) =>
    httpClient.put(`/pay-lines/${payLineId}/contribution-override`, override),
  );
}

export function useDeleteContributionOverride(payLineId) {
  return useApiMutation(httpClient => httpClient.delete(`/pay-lines/${payLineId}/contribution-override`));
}
