import { useApiMutation } from './apiHooks';

/** The mutation takes the fields of employeeImportSchema and resolves to the import's report. */
export function useImportRoster() {
  return useApiMutation((httpClient, request) => httpClient.post('/employee-imports', request));
}
