import { addDays, getLaterDate, getWeekStart } from '@lingban/domain/dates';
import { buildReplacementEdits } from '@lingban/domain/scheduling/scheduleEdits';
import { listEntryDates, shiftEntrySchema } from '@lingban/domain/scheduling/scheduleSchemas';
import { useTranslation } from 'react-i18next';
import {
  FormDateInput,
  FormEmployeeSelect,
  FormScreen,
  FormSelect,
  useSchemaForm,
} from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSaveAssignments } from '../../../services/schedule.service';
import { showSuccessToast } from '../../../utils/toast';
import { useToday } from '../../../utils/useToday';
import { useTemplateOptions } from '../rules/useTemplateOptions';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `route.params` is the scope of the grid. */
export function ShiftEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const scope = route.params;
  const today = useToday();
  const firstDate = today > scope.to ? scope.from : getLaterDate(scope.from, today);
  const form = useSchemaForm(shiftEntrySchema, {
    employeeIds: [],
    templateIds: [],
    from: firstDate,
    to: firstDate,
    weekdays: ISO_WEEKDAYS,
  });
  const templateOptions = useTemplateOptions();
  const saveAssignments = useSaveAssignments();

  async function submitEntry(entry) {
    await saveAssignments.mutateAsync(
      buildReplacementEdits(entry.employeeIds, listEntryDates(entry), entry.templateIds),
    );
    showSuccessToast(t('scheduling.entry.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('scheduling.entry.title')}
      form={form}
      submitLabel={t('scheduling.entry.save')}
      onSubmit={submitEntry}
    >
      <FormEmployeeSelect
        name="employeeIds"
        label={t('scheduling.entry.employees')}
        filters={{ status: 'current', departmentId: scope.departmentId }}
        isMultiple
      />
      <FormSelect
        name="templateIds"
        label={t('scheduling.entry.shifts')}
        hint={t('scheduling.entry.shiftsHint')}
        emptyMessage={t('scheduling.templates.createFirst')}
        options={templateOptions}
        isMultiple
      />
      <FormDateInput name="from" label={t('scheduling.entry.from')} />
      <FormDateInput name="to" label={t('scheduling.entry.to')} />
      <FormSelect
        name="weekdays"
        label={t('scheduling.entry.weekdays')}
        options={ISO_WEEKDAYS.map(value => ({
          value,
          label: formatWeekday(addDays(getWeekStart(today), value - 1)),
        }))}
        isMultiple
      />
      <InlineAlert message={t('scheduling.entry.hint')} />
    </FormScreen>
  );
}
