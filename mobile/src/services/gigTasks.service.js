import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useGigTasks(filters) {
  return usePagedQuery('/gig-tasks', filters);
}

export function useGigTask(taskId) {
  return useApiQuery(`/gig-tasks/${taskId}`, undefined, { enabled: Boolean(taskId) });
}

/** Creates a task if `taskId` is undefined. */
export function useSaveGigTask(taskId) {
  return useApiMutation((httpClient, task) =>
    taskId ? httpClient.patch(`/gig-tasks/${taskId}`, task) : httpClient.post('/gig-tasks', task),
  );
}

export function useCancelGigTask(taskId) {
  return useApiMutation(httpClient => httpClient.delete(`/gig-tasks/${taskId}`));
}

export function useInviteToGigTask() {
  return useApiMutation((httpClient, { taskId, userIds }) =>
    httpClient.post(`/gig-tasks/${taskId}/invitations`, { userIds }),
  );
}

export function useAddGigWorkers() {
  return useApiMutation((httpClient, { taskId, userIds }) =>
    httpClient.post(`/gig-tasks/${taskId}/workers`, { userIds }),
  );
}

export function useAcceptGigTask(taskId, submittedCount) {
  return useApiMutation(httpClient => httpClient.post(`/gig-tasks/${taskId}/accept`, { submittedCount }));
}

export function useRejectGigTask(taskId) {
  return useApiMutation((httpClient, rejection) => httpClient.post(`/gig-tasks/${taskId}/reject`, rejection));
}

export function useSettleGigTask(taskId) {
  return useApiMutation((httpClient, invoice) => httpClient.post(`/gig-tasks/${taskId}/settle`, invoice));
}

export function useInspections(taskId) {
  return usePagedQuery(`/gig-tasks/${taskId}/inspections`);
}

export function useCreateInspection(taskId) {
  return useApiMutation((httpClient, inspection) =>
    httpClient.post(`/gig-tasks/${taskId}/inspections`, inspection),
  );
}
