import { ApiError } from './httpClient';

/** The 404 response that a refetch would receive. A query with this error is not refetched while mounted. */
export class DeletedRecordError extends ApiError {
  constructor(code) {
    super({ status: 404, code });
  }
}

function buildRecordFilter(recordPath) {
  return { predicate: ({ queryKey: [, path] }) => `${path}/`.startsWith(`${recordPath}/`) };
}

/** Replaces the cached results at and below `recordPath` with a DeletedRecordError. */
export function markRecordDeleted(queryClient, recordPath, errorCode = 'not_found') {
  for (const query of queryClient.getQueryCache().findAll(buildRecordFilter(recordPath))) {
    query.setState({ status: 'error', error: new DeletedRecordError(errorCode), data: undefined });
  }
}

/** Reverses markRecordDeleted, after a write that creates a record at the same `recordPath`. */
export function markRecordRestored(queryClient, recordPath) {
  queryClient.invalidateQueries(buildRecordFilter(recordPath));
}

/** Discards the cached result of a record that another user deleted or withdrew, so that it offers no actions. */
export function discardMissingRecord(error, query) {
  if (error.status === 404 && !query.meta?.isPersisted) {
    query.setState({ data: undefined });
  }
}
