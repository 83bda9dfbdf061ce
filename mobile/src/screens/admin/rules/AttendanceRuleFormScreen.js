import {
  attendanceRuleSchema,
  HOUR_SYSTEMS,
  PERIOD_MONTH_COUNTS,
} from '@lingban/domain/scheduling/ruleSchemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormNumberInput,
  FormScreen,
  FormSegmentedControl,
  FormSelect,
  FormTextInput,
  FormTimeInput,
  useSchemaForm,
} from '../../../components/form';
import { useSaveAttendanceRule } from '../../../services/attendanceRules.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { DefaultShiftField } from './DefaultShiftField';
import { EMPTY_SITE, SiteFields } from './SiteFields';

const NEW_RULE = {
  name: '',
  system: 'standard',
  dailyHours: 8,
  coreStart: '10:00',
  coreEnd: '16:00',
  graceMin: 5,
  periodMonths: 1,
  breakMin: null,
  defaultShiftTemplateId: null,
  sites: [EMPTY_SITE],
};

/** Edits `route.params.rule`, or creates a rule. */
export function AttendanceRuleFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const rule = route.params?.rule;
  const form = useSchemaForm(attendanceRuleSchema, rule ? attendanceRuleSchema.parse(rule) : NEW_RULE);
  const system = useWatch({ control: form.control, name: 'system' });
  const saveRule = useSaveAttendanceRule(rule?.id);

  async function submitRule(values) {
    const { id } = await saveRule.mutateAsync(values);
    navigation.popTo('AttendanceRule', { ruleId: id });
  }

  return (
    <FormScreen
      title={rule ? t('scheduling.rules.edit') : t('scheduling.rules.add')}
      form={form}
      onSubmit={submitRule}
    >
      <FormTextInput
        name="name"
        label={t('scheduling.rules.name')}
        placeholder={t('scheduling.rules.namePlaceholder')}
      />
      <FormSegmentedControl
        name="system"
        label={t('scheduling.rules.system')}
        hint={t(`scheduling.systemHints.${system}`)}
        options={buildTranslatedOptions(t, 'scheduling.systems', HOUR_SYSTEMS)}
      />
      {system === 'flexible' ? (
        <>
          <FormTimeInput name="coreStart" label={t('scheduling.rules.coreStart')} isOptional />
          <FormTimeInput name="coreEnd" label={t('scheduling.rules.coreEnd')} isOptional />
        </>
      ) : (
        <DefaultShiftField />
      )}
      {system === 'comprehensive' && (
        <FormSelect
          name="periodMonths"
          label={t('scheduling.rules.period')}
          hint={t('scheduling.rules.periodHint')}
          options={PERIOD_MONTH_COUNTS.map(count => ({
            value: count,
            label: t('scheduling.monthCount', { count }),
          }))}
        />
      )}
      <FormNumberInput name="dailyHours" label={t('scheduling.rules.dailyHoursInput')} inputMode="decimal" />
      <FormNumberInput name="graceMin" label={t('scheduling.rules.graceInput')} />
      <FormNumberInput
        name="breakMin"
        label={t('scheduling.rules.breakInput')}
        hint={t('scheduling.rules.breakHint')}
        isOptional
      />
      <SiteFields />
    </FormScreen>
  );
}
