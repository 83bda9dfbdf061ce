import { formatServiceLength } from '@lingban/domain/exits/serviceLength';
import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../../components/ui';

function AgreedAmountItem({ amount }) {
  const { t } = useTranslation();
  return (
    <ListItem title={t('exits.agreedAmount')} subtitle={t('exits.agreedHint')} value={formatYuan(amount)} />
  );
}

export function SeveranceSection({ settlement: { inputs, severance }, ...sectionProps }) {
  const { t, i18n } = useTranslation();
  const { serviceLength, yearCount, multiplier, monthlyWage, wageLimit, servicePay, noticePay } = severance;
  const factors = [formatYuan(monthlyWage), yearCount, ...(multiplier > 1 ? [multiplier] : [])];
  return (
    <ListSection
      title={t('exits.severance')}
      note={multiplier > 0 && t(`exits.severanceNotes.${wageLimit ?? 'standard'}`)}
      {...sectionProps}
    >
      <ListItem title={t('exits.serviceLength')} value={formatServiceLength(serviceLength, i18n.language)} />
      <ListItem
        title={t('exits.servicePay')}
        subtitle={multiplier > 0 ? factors.join(' × ') : t('exits.noSeverance')}
        value={formatYuan(servicePay)}
      />
      {Number(noticePay) > 0 && (
        <ListItem
          title={t('exits.noticePay')}
          subtitle={t('exits.lastMonthWage')}
          value={formatYuan(noticePay)}
        />
      )}
      {inputs.agreedSeverance && <AgreedAmountItem amount={inputs.agreedSeverance} />}
    </ListSection>
  );
}

export function UnusedLeaveSection({ settlement: { inputs, unusedLeave }, ...sectionProps }) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('exits.unusedLeave')} {...sectionProps}>
      <ListItem
        title={t('exits.dayCount', { count: inputs.unusedLeaveDays })}
        subtitle={`${formatYuan(inputs.averageWithoutOvertime)} ÷ 21.75 × 200% × ${inputs.unusedLeaveDays}`}
        value={formatYuan(unusedLeave.calculatedPay)}
      />
      {inputs.agreedLeavePay && <AgreedAmountItem amount={inputs.agreedLeavePay} />}
    </ListSection>
  );
}
