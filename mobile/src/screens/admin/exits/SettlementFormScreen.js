import { settlementInputsSchema } from '@lingban/domain/exits/schemas';
import { calculateSettlement } from '@lingban/domain/exits/settlement';
import { formatYuan } from '@lingban/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberInput, FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { useConfirmSettlement } from '../../../services/exits.service';
import { SeveranceSection, UnusedLeaveSection } from './SettlementSections';

function AmountInput({ name, ...inputProps }) {
  const { t } = useTranslation();
  return <FormTextInput name={name} label={t(`exits.${name}`)} inputMode="decimal" {...inputProps} />;
}

export function SettlementFormScreen({ navigation, route }) {
  const { exit, initialInputs } = route.params;
  const { t } = useTranslation();
  const form = useSchemaForm(settlementInputsSchema, initialInputs);
  const confirmSettlement = useConfirmSettlement(exit.employeeId);
  const { data: inputs } = settlementInputsSchema.safeParse(useWatch({ control: form.control }));
  const settlement = inputs && calculateSettlement(exit, inputs);

  async function saveSettlement(values) {
    await confirmSettlement.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('exits.editTitle')}
      form={form}
      submitLabel={settlement && t('exits.confirmAmount', { amount: formatYuan(settlement.total) })}
      onSubmit={saveSettlement}
    >
      {exit.settlement.severance.multiplier > 0 && (
        <AmountInput name="averageMonthlyWage" hint={t('exits.averageWageHint')} />
      )}
      {exit.exitReason === 'no_fault_dismissal_without_notice' && <AmountInput name="lastMonthWage" />}
      <AmountInput name="localAverageWage" hint={t('exits.localAverageWageHint')} />
      <AmountInput name="agreedSeverance" hint={t('exits.agreedSeveranceHint')} isOptional />
      {settlement && <SeveranceSection settlement={settlement} />}
      <FormNumberInput
        name="unusedLeaveDays"
        label={t('exits.unusedLeaveDays')}
        hint={t('exits.unusedLeaveDaysHint')}
        inputMode="decimal"
      />
      <AmountInput name="averageWithoutOvertime" />
      <AmountInput name="agreedLeavePay" isOptional />
      {settlement && <UnusedLeaveSection settlement={settlement} />}
    </FormScreen>
  );
}
