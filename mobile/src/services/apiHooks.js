import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { describeError } from '../utils/describeError';
import { showErrorToast } from '../utils/toast';

const MAX_PAGE_SIZE = 500;

/** Query options that keep a result on the device for offline use. Never for sensitive data. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export function useApiQuery(path, params, options) {
  const { httpClient, user } = useSession();
  return useQuery({
    queryKey: [user?.id, path, params],
    queryFn: () => httpClient.get(path, { params }),
    ...options,
  });
}

function flattenPages({ pages }) {
  return pages.flatMap(page => page.items);
}

/** For PagedList. `data` is the items of the pages loaded so far. */
export function usePagedQuery(path, params, options) {
  const { httpClient, user } = useSession();
  return useInfiniteQuery({
    queryKey: [user?.id, path, params, 'paged'],
    queryFn: ({ pageParam }) => httpClient.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

async function fetchAllItems(httpClient, path, params) {
  const items = [];
  let cursor;
  do {
    const page = await httpClient.get(path, { params: { ...params, limit: MAX_PAGE_SIZE, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** For a short list. `data` is the items of every page. */
export function useListQuery(path, params, options) {
  const { httpClient, user } = useSession();
  return useQuery({
    queryKey: [user?.id, path, params, 'all'],
    queryFn: () => fetchAllItems(httpClient, path, params),
    ...options,
  });
}

/** `sendRequest(httpClient, variables)` makes the write. A failure shows a toast. */
export function useApiMutation(sendRequest, options) {
  const { httpClient } = useSession();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: variables => sendRequest(httpClient, variables),
    onError: error => showErrorToast(describeError(t, error)),
    ...options,
  });
}
