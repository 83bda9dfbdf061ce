import { ContributionOverrideScreen } from '../../screens/admin/payroll/ContributionOverrideScreen';
import { ExcludedEmployeesScreen } from '../../screens/admin/payroll/ExcludedEmployeesScreen';
import { PayLineScreen } from '../../screens/admin/payroll/PayLineScreen';
import { PayLinesScreen } from '../../screens/admin/payroll/PayLinesScreen';
import { PayrollRunFormScreen } from '../../screens/admin/payroll/PayrollRunFormScreen';
import { PayrollRunScreen } from '../../screens/admin/payroll/PayrollRunScreen';
import { PayrollRunsScreen } from '../../screens/admin/payroll/PayrollRunsScreen';
import { PayslipScreen } from '../../screens/employee/payslips/PayslipScreen';
import { PayslipsScreen } from '../../screens/employee/payslips/PayslipsScreen';

export const payrollScreens = {
  management: {
    ContributionOverride: ContributionOverrideScreen,
    ExcludedEmployees: ExcludedEmployeesScreen,
    PayLine: PayLineScreen,
    PayLines: PayLinesScreen,
    PayrollRunForm: PayrollRunFormScreen,
    PayrollRun: PayrollRunScreen,
    PayrollRuns: PayrollRunsScreen,
  },
  shared: { Payslip: PayslipScreen, Payslips: PayslipsScreen },
};
