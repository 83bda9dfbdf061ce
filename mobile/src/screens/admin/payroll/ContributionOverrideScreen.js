import { contributionOverrideSchema } from '@lingban/domain/contributions/schemas';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { QueryScreen } from '../../../components/QueryScreen';
import { ActionButton, InlineAlert } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useDeleteContributionOverride,
  useOverrideContributions,
  usePayLine,
} from '../../../services/payrollRuns.service';

const AMOUNT_FIELDS = ['siEmployee', 'siEmployer', 'hfEmployee', 'hfEmployer'];

function OverrideForm({ line, onDone }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const form = useSchemaForm(
    contributionOverrideSchema,
    line.contributionOverride ?? { ...line.monthContributions, reason: '' },
  );
  const overrideContributions = useOverrideContributions(line.id);
  const deleteOverride = useDeleteContributionOverride(line.id);

  async function submitOverride(values) {
    await overrideContributions.mutateAsync(values);
    onDone();
  }

  function restoreCalculation() {
    // A dirty form would block onDone.
    form.reset();
    deleteOverride.mutate(undefined, { onSuccess: onDone });
  }

  return (
    <FormScreen title={t('payroll.override.title')} form={form} onSubmit={submitOverride}>
      <InlineAlert
        message={t('payroll.override.message', { name: line.employeeName, month: formatMonth(line.month) })}
      />
      {AMOUNT_FIELDS.map(field => (
        <FormTextInput key={field} name={field} label={t(`payroll.fields.${field}`)} inputMode="decimal" />
      ))}
      <FormTextInput name="reason" label={t('payroll.reason')} hint={t('payroll.override.reasonHint')} />
      {line.contributionOverride && (
        <ActionButton
          variant="text"
          label={t('payroll.override.restore')}
          isLoading={deleteOverride.isPending}
          onPress={restoreCalculation}
        />
      )}
    </FormScreen>
  );
}

export function ContributionOverrideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const lineQuery = usePayLine(route.params.payLineId);
  return (
    <QueryScreen title={t('payroll.override.title')} query={lineQuery}>
      {line => <OverrideForm line={line} onDone={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
