import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function usePositions(filters) {
  return usePagedQuery('/positions', filters);
}

export function usePosition(positionId) {
  return useApiQuery(`/positions/${positionId}`);
}

/** Creates a position if `positionId` is undefined. */
export function useSavePosition(positionId) {
  return useApiMutation((httpClient, fields) =>
    positionId ? httpClient.patch(`/positions/${positionId}`, fields) : httpClient.post('/positions', fields),
  );
}
