import { useFormatters } from '../../../i18n/useFormatters';
import { useShiftTemplates } from '../../../services/shiftTemplates.service';

/** Returns select options such as "Early 08:00–16:30". */
export function useTemplateOptions() {
  const { formatShiftHours } = useFormatters();
  const { data: templates = [] } = useShiftTemplates();
  return templates.map(template => ({
    value: template.id,
    label: `${template.name} ${formatShiftHours(template)}`,
  }));
}
