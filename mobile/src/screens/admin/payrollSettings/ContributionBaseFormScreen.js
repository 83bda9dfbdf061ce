import { contributionBaseSchema } from '@lingban/domain/contributions/schemas';
import { getMonth } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { FormMonthInput, FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { useDeleteContributionBase, useSaveContributionBase } from '../../../services/paySettings.service';
import { useToday } from '../../../utils/useToday';
import { DeleteRecordAction } from './DeleteRecordAction';
import { useSaveAndClose } from './useSaveAndClose';

export function ContributionBaseFormScreen({ route }) {
  const { employeeId, base } = route.params;
  const { t } = useTranslation();
  const fromMonth = getMonth(useToday());
  const form = useSchemaForm(
    contributionBaseSchema,
    base ?? { employeeId, fromMonth, siBase: '', hfBase: '' },
  );
  const saveBase = useSaveAndClose(useSaveContributionBase());
  const deleteBase = useDeleteContributionBase(base?.id);
  const title = t('payrollSettings.bases.title');
  const deleteAction = base && (
    <DeleteRecordAction
      form={form}
      mutation={deleteBase}
      title={title}
      message={t('payrollSettings.bases.deleteMessage')}
    />
  );
  return (
    <FormScreen title={title} actions={deleteAction} form={form} onSubmit={saveBase}>
      <FormTextInput
        name="siBase"
        label={t('payrollSettings.bases.siBase')}
        hint={t('payrollSettings.bases.siBaseHint')}
        inputMode="decimal"
      />
      <FormTextInput
        name="hfBase"
        label={t('payrollSettings.bases.hfBase')}
        placeholder={t('payrollSettings.bases.sameBase')}
        inputMode="decimal"
        isOptional
      />
      <FormMonthInput
        name="fromMonth"
        label={t('payrollSettings.fromMonth')}
        hint={t('payrollSettings.bases.fromMonthHint')}
      />
    </FormScreen>
  );
}
