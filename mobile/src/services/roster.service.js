import { useApiMutation } from './apiHooks';

// A roster of 20,000 rows can take longer than the client's usual 15 s.
const IMPORT_TIMEOUT_MS = 60_000;

/** The mutation takes `{ fileUrl, dryRun, defaults?, effectiveMonth? }` and resolves to the import's report. */
export function useImportRoster() {
  return useApiMutation((httpClient, request) =>
    httpClient.post('/employee-imports', request, { timeout: IMPORT_TIMEOUT_MS }),
  );
}
