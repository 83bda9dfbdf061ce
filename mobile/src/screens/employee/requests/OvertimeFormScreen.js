import { overtimeRequestSchema } from '@lingban/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormTimeInput } from '../../../components/form';
import { useToday } from '../../../utils/useToday';
import { RequestForm } from './RequestForm';

export function OvertimeFormScreen() {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RequestForm kind="overtime" schema={overtimeRequestSchema} defaultValues={{ date: today }}>
      <FormDateInput name="date" label={t('approvals.form.date')} />
      <FormTimeInput name="start" label={t('approvals.form.start')} initialValue="18:00" />
      <FormTimeInput
        name="end"
        label={t('approvals.form.end')}
        initialValue="20:00"
        hint={t('approvals.form.overtimeHint')}
      />
    </RequestForm>
  );
}
