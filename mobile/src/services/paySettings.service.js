import { useApiMutation, useApiQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function usePaySettings(employeeId) {
  return useApiQuery(`/employees/${employeeId}/pay-settings`);
}

export function useSaveContributionBase() {
  return useApiMutation((httpClient, base) => httpClient.post('/contribution-bases', base));
}

export function useDeleteContributionBase(baseId) {
  return useApiMutation(httpClient => httpClient.delete(`/contribution-bases/${baseId}`));
}

export function useSaveTaxDeduction(deductionId) {
  return useApiMutation((httpClient, deduction) =>
    deductionId
      ? httpClient.put(`/tax-deductions/${deductionId}`, deduction)
      : httpClient.post('/tax-deductions', deduction),
  );
}

export function useDeleteTaxDeduction(deductionId) {
  return useApiMutation(httpClient => httpClient.delete(`/tax-deductions/${deductionId}`));
}

export function useSaveBasicDeduction() {
  return useApiMutation((httpClient, basicDeduction) => httpClient.post('/basic-deductions', basicDeduction));
}

export function useSaveOpeningBalance() {
  return useApiMutation((httpClient, balance) => httpClient.post('/opening-balances', balance));
}

export function useImportOpeningBalances() {
  return useApiMutation((httpClient, request) =>
    httpClient.post('/opening-balance-imports', request, BULK_REQUEST_CONFIG),
  );
}
