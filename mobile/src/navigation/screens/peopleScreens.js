import { EmployeeFormScreen } from '../../screens/admin/people/form/EmployeeFormScreen';
import { RehireScreen } from '../../screens/admin/people/form/RehireScreen';
import { PartnerFormScreen } from '../../screens/admin/people/partners/PartnerFormScreen';
import { PartnersScreen } from '../../screens/admin/people/partners/PartnersScreen';
import { EmployeeProfileScreen } from '../../screens/admin/people/profile/EmployeeProfileScreen';
import { RuleAssignmentScreen } from '../../screens/admin/people/RuleAssignmentScreen';
import { MyActivityScreen } from '../../screens/employee/profile/MyActivityScreen';
import { MyProfileScreen } from '../../screens/employee/profile/MyProfileScreen';
import { PayoutAccountsScreen } from '../../screens/employee/profile/PayoutAccountsScreen';

export const peopleScreens = {
  management: {
    AttendanceRuleAssignment: RuleAssignmentScreen,
    EmployeeForm: EmployeeFormScreen,
    EmployeeProfile: EmployeeProfileScreen,
    PartnerForm: PartnerFormScreen,
    Partners: PartnersScreen,
    Rehire: RehireScreen,
  },
  shared: { MyActivity: MyActivityScreen, MyProfile: MyProfileScreen, PayoutAccounts: PayoutAccountsScreen },
};
