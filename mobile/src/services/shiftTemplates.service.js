import { useApiMutation, useListQuery } from './apiHooks';

export function useShiftTemplates() {
  return useListQuery('/shift-templates');
}

/** Creates a template, or updates the one with `templateId`. */
export function useSaveShiftTemplate(templateId) {
  return useApiMutation((httpClient, template) =>
    templateId
      ? httpClient.patch(`/shift-templates/${templateId}`, template)
      : httpClient.post('/shift-templates', template),
  );
}

export function useDeleteShiftTemplate() {
  return useApiMutation((httpClient, templateId) => httpClient.delete(`/shift-templates/${templateId}`));
}
