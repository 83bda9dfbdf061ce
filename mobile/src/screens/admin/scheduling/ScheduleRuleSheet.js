import { scheduleRuleSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { useTranslation } from 'react-i18next';
import { FormNumberInput, FormSheet, useSchemaForm } from '../../../components/form';
import { useSaveScheduleRule } from '../../../services/schedule.service';

export function ScheduleRuleSheet({ scheduleRule, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(scheduleRuleSchema, scheduleRule);
  const saveRule = useSaveScheduleRule();
  return (
    <FormSheet
      title={t('scheduling.limits.title')}
      form={form}
      onSubmit={saveRule.mutateAsync}
      onClose={onClose}
    >
      <FormNumberInput
        name="maxConsecutiveDays"
        label={t('scheduling.limits.maxConsecutiveDays')}
        hint={t('scheduling.limits.maxConsecutiveDaysHint')}
        placeholder={t('scheduling.limits.none')}
      />
      <FormNumberInput
        name="minRestHours"
        label={t('scheduling.limits.minRestHours')}
        hint={t('scheduling.limits.minRestHoursHint')}
        placeholder={t('scheduling.limits.none')}
      />
    </FormSheet>
  );
}
