import { applyScheduleEdits } from '@lingban/domain/scheduling/scheduleEdits';
import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { PERSISTED_QUERY_OPTIONS, useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

const ROW_PAGE_SIZE = 30;

// The last page is the newest, so it has every template that a row refers to.
function mergeSchedulePages({ pages }) {
  const { scheduleRule, templateVersions, days } = pages.at(-1);
  return { rows: pages.flatMap(page => page.items), scheduleRule, templateVersions, days };
}

export function useSchedule(scope, search) {
  return usePagedQuery(
    '/schedule',
    { ...scope, search, limit: ROW_PAGE_SIZE },
    { select: mergeSchedulePages },
  );
}

/** A large company's totals take longer than its first rows. Until they load, `data` has the `days` without them. */
export function useScheduleSummary(scope, days) {
  return useApiQuery('/schedule/summary', scope, { placeholderData: days && { days } });
}

export function useDraftReview(scope) {
  // A confirmation must not show the figures of an earlier review.
  return useApiQuery('/schedule/draft-review', scope, { gcTime: 0 });
}

export function useMyShifts(range) {
  return useApiQuery('/my-shifts', range, PERSISTED_QUERY_OPTIONS);
}

export function useSaveAssignments() {
  return useApiMutation((httpClient, edits) =>
    httpClient.post('/shift-assignments', edits, BULK_REQUEST_CONFIG),
  );
}

function applyRowEdits(row, edits) {
  return {
    ...row,
    assignedDays: applyScheduleEdits(row.assignedDays, edits),
    draftDates: [...new Set([...row.draftDates, ...edits.removals.map(removal => removal.date)])].sort(),
  };
}

/** Takes `{ row, edits }`, shows the edited row at once, and restores it if the save fails. */
export function useEditScheduleRow() {
  const queryClient = useQueryClient();
  const rowQueries = { queryKey: [useSession().user.id, '/schedule'] };

  function replaceRow(row) {
    const replaceInPage = page => ({
      ...page,
      items: page.items.map(item => (item.id === row.id ? row : item)),
    });
    queryClient.setQueriesData(rowQueries, data => data && { ...data, pages: data.pages.map(replaceInPage) });
  }

  return useApiMutation(async (httpClient, { row, edits }) => {
    await queryClient.cancelQueries(rowQueries);
    replaceRow(applyRowEdits(row, edits));
    try {
      await httpClient.post('/shift-assignments', edits);
    } catch (error) {
      replaceRow(row);
      throw error;
    }
  });
}

export function useCopyPreviousWeek() {
  return useApiMutation((httpClient, week) =>
    httpClient.post('/shift-assignments/copy-week', week, BULK_REQUEST_CONFIG),
  );
}

export function useDiscardDrafts() {
  return useApiMutation((httpClient, scope) =>
    httpClient.post('/shift-assignments/discard', scope, BULK_REQUEST_CONFIG),
  );
}

export function usePublishSchedule() {
  return useApiMutation((httpClient, scope) =>
    httpClient.post('/shift-assignments/publish', scope, BULK_REQUEST_CONFIG),
  );
}

export function useSaveScheduleRule() {
  return useApiMutation((httpClient, scheduleRule) => httpClient.put('/schedule-rule', scheduleRule));
}
