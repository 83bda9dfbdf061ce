import { correctionSchema } from '@lingban/domain/attendance/schemas';
import { CLOCK_KINDS } from '@lingban/domain/clock/schemas';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSegmentedControl, FormTimeInput } from '../../../components/form';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';
import { RequestForm } from './RequestForm';

export function CorrectionFormScreen() {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RequestForm
      kind="correction"
      schema={correctionSchema}
      defaultValues={{ clockKind: 'in', date: today }}
      isReasonRequired
    >
      <FormSegmentedControl
        name="clockKind"
        label={t('approvals.form.clockKind')}
        options={buildTranslatedOptions(t, 'attendance.clockKinds', CLOCK_KINDS)}
      />
      <FormDateInput
        name="date"
        label={t('approvals.form.date')}
        hint={t('approvals.form.correctionDateHint')}
      />
      <FormTimeInput name="time" label={t('approvals.form.time')} />
    </RequestForm>
  );
}
