import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useInvoices(filters) {
  return usePagedQuery('/invoices', filters);
}

export function useInvoice(invoiceId) {
  // Not cached, because a form takes its initial values from the first result.
  return useApiQuery(`/invoices/${invoiceId}`, undefined, { gcTime: 0 });
}

export function useUpdateInvoice(invoiceId) {
  return useApiMutation((httpClient, invoice) => httpClient.patch(`/invoices/${invoiceId}`, invoice));
}
