import { keepPreviousData } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS, useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useGigOverview() {
  return useApiQuery('/gig-overview', undefined, PERSISTED_QUERY_OPTIONS);
}

export function useAssignments(filters) {
  return usePagedQuery('/gig-assignments', filters);
}

/** Keeps the last result while a search loads, so that a search input in the list's header stays mounted. */
export function useTaskAssignments(taskId, search) {
  return usePagedQuery('/gig-assignments', { taskId, search }, { placeholderData: keepPreviousData });
}

export function useAssignment(assignmentId) {
  return useApiQuery(`/gig-assignments/${assignmentId}`);
}

export function useTakeGigTask(taskId) {
  return useApiMutation(httpClient => httpClient.post(`/gig-tasks/${taskId}/assignments`));
}

/** `action` is submit or withdraw for the worker, and accept, reject, remove or restore for HR. */
export function useAssignmentAction(assignmentId, action) {
  return useApiMutation((httpClient, body) =>
    httpClient.post(`/gig-assignments/${assignmentId}/${action}`, body),
  );
}
