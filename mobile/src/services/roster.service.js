import { useApiMutation } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

/** The mutation takes the fields of employeeImportSchema and resolves to the import's report. */
export function useImportRoster() {
  return useApiMutation((httpClient, request) =>
    httpClient.post('/employee-imports', request, BULK_REQUEST_CONFIG),
  );
}
