import { ContributionBaseFormScreen } from '../../screens/admin/payrollSettings/ContributionBaseFormScreen';
import { ContributionRatesScreen } from '../../screens/admin/payrollSettings/ContributionRatesScreen';
import { EmployeePaySettingsScreen } from '../../screens/admin/payrollSettings/EmployeePaySettingsScreen';
import { OpeningBalanceFormScreen } from '../../screens/admin/payrollSettings/OpeningBalanceFormScreen';
import { OpeningBalanceImportScreen } from '../../screens/admin/payrollSettings/OpeningBalanceImportScreen';
import { PayItemFormScreen } from '../../screens/admin/payrollSettings/PayItemFormScreen';
import { PayItemsScreen } from '../../screens/admin/payrollSettings/PayItemsScreen';
import { SchemeRatesFormScreen } from '../../screens/admin/payrollSettings/SchemeRatesFormScreen';
import { SimpleRatesFormScreen } from '../../screens/admin/payrollSettings/SimpleRatesFormScreen';
import { TaxDeductionFormScreen } from '../../screens/admin/payrollSettings/TaxDeductionFormScreen';

export const payrollSettingsScreens = {
  management: {
    ContributionBaseForm: ContributionBaseFormScreen,
    ContributionRates: ContributionRatesScreen,
    EmployeePaySettings: EmployeePaySettingsScreen,
    OpeningBalanceForm: OpeningBalanceFormScreen,
    OpeningBalanceImport: OpeningBalanceImportScreen,
    PayItemForm: PayItemFormScreen,
    PayItems: PayItemsScreen,
    SchemeRatesForm: SchemeRatesFormScreen,
    SimpleRatesForm: SimpleRatesFormScreen,
    TaxDeductionForm: TaxDeductionFormScreen,
  },
  shared: {},
};
