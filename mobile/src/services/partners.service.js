import { useApiMutation, useApiQuery, useListQuery } from './apiHooks';

export function usePartners() {
  return useListQuery('/partners');
}

export function usePartner(partnerId) {
  return useApiQuery(`/partners/${partnerId}`, undefined, { enabled: Boolean(partnerId) });
}

/** Creates a partner if `partnerId` is undefined. */
export function useSavePartner(partnerId) {
  return useApiMutation((httpClient, partner) =>
    partnerId ? httpClient.patch(`/partners/${partnerId}`, partner) : httpClient.post('/partners', partner),
  );
}

export function useDeletePartner() {
  return useApiMutation((httpClient, partnerId) => httpClient.delete(`/partners/${partnerId}`));
}
