import { getYear } from '@lingban/domain/dates';
import { formatYuan } from '@lingban/domain/money';
import { BASIC_DEDUCTION_METHODS } from '@lingban/domain/tax/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import {
  ListItem,
  ListSection,
  OptionSheet,
  PeriodSelector,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { usePaySettings, useSaveBasicDeduction } from '../../../services/paySettings.service';
import { useToday } from '../../../utils/useToday';
import { useMonthRangeFormatter } from './useMonthRangeFormatter';

function ContributionBaseSection({ employeeId, bases }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMonthRange = useMonthRangeFormatter();
  const addAction = {
    label: t('common.add'),
    onPress: () => navigation.navigate('ContributionBaseForm', { employeeId }),
  };
  return (
    <ListSection title={t('payrollSettings.bases.title')} action={addAction}>
      {bases.length === 0 && <ListItem title={t('payrollSettings.bases.none')} />}
      {bases.map(base => (
        <NavigationItem
          key={base.id}
          title={formatMonthRange(base.fromMonth)}
          subtitle={base.hfBase && `${t('payrollSettings.bases.hfBase')} ${formatYuan(base.hfBase)}`}
          value={formatYuan(base.siBase)}
          screen="ContributionBaseForm"
          params={{ employeeId, base }}
        />
      ))}
    </ListSection>
  );
}

function TaxDeductionSection({ employeeId, deductions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMonthRange = useMonthRangeFormatter();
  const addAction = {
    label: t('common.add'),
    onPress: () => navigation.navigate('TaxDeductionForm', { employeeId }),
  };
  return (
    <ListSection title={t('payrollSettings.deductions.title')} action={addAction}>
      {deductions.length === 0 && <ListItem title={t('common.none')} />}
      {deductions.map(deduction => (
        <NavigationItem
          key={deduction.id}
          title={t(`payrollSettings.deductions.categories.${deduction.category}`)}
          subtitle={formatMonthRange(deduction.fromMonth, deduction.toMonth)}
          value={formatYuan(deduction.monthlyAmount)}
          screen="TaxDeductionForm"
          params={{ employeeId, deduction }}
        />
      ))}
    </ListSection>
  );
}

function TaxYearSection({ employeeId, initialYear, settings }) {
  const { t } = useTranslation();
  const saveBasicDeduction = useSaveBasicDeduction();
  const [taxYear, setTaxYear] = useState(initialYear);
  const [isChoosingMethod, setChoosingMethod] = useState(false);
  const method = settings.basicDeductions.find(row => row.taxYear === taxYear)?.method ?? 'monthly';
  const balance = settings.openingBalances.find(row => row.taxYear === taxYear);
  const methodOptions = BASIC_DEDUCTION_METHODS.map(value => ({
    value,
    label: t(`payrollSettings.basicDeduction.methods.${value}`),
    description: t(`payrollSettings.basicDeduction.descriptions.${value}`),
  }));
  return (
    <>
      <ListSection title={t('payrollSettings.taxYear')}>
        <PeriodSelector label={taxYear} onStep={step => setTaxYear(taxYear + step)} />
        <ListItem
          title={t('payrollSettings.basicDeduction.title')}
          subtitle={t(`payrollSettings.basicDeduction.methods.${method}`)}
          onPress={() => setChoosingMethod(true)}
        />
        <NavigationItem
          title={t('payrollSettings.balances.title')}
          subtitle={
            balance
              ? t('payrollSettings.balances.summary', {
                  gross: formatYuan(balance.gross),
                  tax: formatYuan(balance.tax),
                })
              : t('common.notSet')
          }
          screen="OpeningBalanceForm"
          params={{ employeeId, taxYear }}
        />
      </ListSection>
      {isChoosingMethod && (
        <OptionSheet
          title={t('payrollSettings.basicDeduction.title')}
          options={methodOptions}
          selectedValues={[method]}
          onSelect={value => saveBasicDeduction.mutate({ employeeId, taxYear, method: value })}
          onClose={() => setChoosingMethod(false)}
        />
      )}
    </>
  );
}

export function EmployeePaySettingsScreen({ route }) {
  const today = useToday();
  const { employeeId, taxYear = getYear(today) } = route.params;
  const { t } = useTranslation();
  const settingsQuery = usePaySettings(employeeId);
  return (
    <ScreenLayout title={t('payrollSettings.employee.title')} onRefresh={settingsQuery.refetch}>
      <QueryBoundary query={settingsQuery}>
        {settings => (
          <>
            <ListSection title={settings.employeeName}>
              <NavigationItem
                icon="credit-card"
                title={t('menu.payslips')}
                screen="Payslips"
                params={{ employeeId }}
              />
              <NavigationItem
                icon="plus-circle"
                title={t('menu.payItems')}
                screen="PayItems"
                params={{ employeeId }}
              />
            </ListSection>
            <ContributionBaseSection employeeId={employeeId} bases={settings.contributionBases} />
            <TaxDeductionSection employeeId={employeeId} deductions={settings.taxDeductions} />
            <TaxYearSection employeeId={employeeId} initialYear={taxYear} settings={settings} />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
