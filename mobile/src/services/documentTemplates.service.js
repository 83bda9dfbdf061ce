import { useApiMutation, useListQuery } from './apiHooks';

export function useDocumentTemplates() {
  return useListQuery('/document-templates');
}

/** Creates a template if `templateId` is undefined. */
export function useSaveDocumentTemplate(templateId) {
  return useApiMutation((httpClient, template) =>
    templateId
      ? httpClient.patch(`/document-templates/${templateId}`, template)
      : httpClient.post('/document-templates', template),
  );
}

export function useDeleteDocumentTemplate() {
  return useApiMutation((httpClient, templateId) => httpClient.delete(`/document-templates/${templateId}`));
}
