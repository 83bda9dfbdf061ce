import { formatYuan } from '@lingban/domain/money';
import { PAYSLIP_SECTIONS } from '@lingban/domain/payroll/payslipItems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText, BottomSheet, InlineAlert, ListItem, ListSection, MetricPanel } from '../ui';

function CalculationSheet({ item: { label, amount, explanation, notice }, onClose }) {
  return (
    <BottomSheet title={label} onClose={onClose}>
      <View className="gap-3 rounded-xl bg-surface p-4">
        <AppText variant="display">{formatYuan(amount)}</AppText>
        {explanation.map((step, index) => (
          <AppText key={index}>{step}</AppText>
        ))}
      </View>
      {notice && <InlineAlert message={notice} />}
    </BottomSheet>
  );
}

function listTotals(t, { gross, siEmployee, hfEmployee, tax, net, items }) {
  const earnings = items.filter(item => item.section === 'earnings');
  const netFormula = t('payroll.payslip.netFormula', {
    gross: formatYuan(gross),
    siEmployee: formatYuan(siEmployee),
    hfEmployee: formatYuan(hfEmployee),
    tax: formatYuan(tax),
  });
  return [
    {
      label: t('payroll.fields.gross'),
      amount: gross,
      explanation: earnings.map(item => `${item.label} ${formatYuan(item.amount)}`),
    },
    { label: t('payroll.fields.net'), amount: net, explanation: [netFormula] },
  ];
}

/** A pay line's amounts. Each one opens its calculation. `children` go between the totals and the items. */
export function PayslipBreakdown({ line, children }) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const [selectedItem, setSelectedItem] = useState(null);
  const taxNotice = line.items.find(item => item.notice)?.notice;
  const sections = PAYSLIP_SECTIONS.map(section => [
    section,
    line.items.filter(item => item.section === section),
  ]).filter(([, items]) => items.length > 0);
  const metrics = listTotals(t, line).map(total => ({
    label: total.label,
    value: formatYuan(total.amount),
    onPress: () => setSelectedItem(total),
  }));

  return (
    <>
      <View className="items-center gap-1 rounded-xl bg-surface p-4">
        <AppText variant="footnote" color="secondary">
          {t('payroll.payslip.transferFor', { month: formatMonth(line.month) })}
        </AppText>
        <AppText variant="display">{formatYuan(line.transferAmount)}</AppText>
        <AppText variant="caption" color="secondary" className="text-center">
          {t('payroll.payslip.hint', { payDate: formatDate(line.payDate) })}
        </AppText>
      </View>
      <MetricPanel metrics={metrics} />
      {children}
      {taxNotice && <InlineAlert message={taxNotice} />}
      {sections.map(([section, items]) => (
        <ListSection key={section} title={t(`payroll.payslip.sections.${section}`)}>
          {items.map((item, index) => (
            <ListItem
              key={index}
              title={item.label}
              value={formatYuan(item.amount)}
              onPress={() => setSelectedItem(item)}
            />
          ))}
        </ListSection>
      ))}
      {selectedItem && <CalculationSheet item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </>
  );
}
