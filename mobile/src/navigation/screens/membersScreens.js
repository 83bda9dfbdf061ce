import { CompanySwitcherScreen } from '../../screens/account/CompanySwitcherScreen';
import { PhoneChangeCodeScreen } from '../../screens/account/PhoneChangeCodeScreen';
import { PhoneChangeScreen } from '../../screens/account/PhoneChangeScreen';
import { AuditLogScreen } from '../../screens/admin/members/AuditLogScreen';
import { CompanySettingsScreen } from '../../screens/admin/members/CompanySettingsScreen';
import { DepartmentInvitationScreen } from '../../screens/admin/members/DepartmentInvitationScreen';
import { InvitationFormScreen } from '../../screens/admin/members/InvitationFormScreen';
import { InvitationScreen } from '../../screens/admin/members/InvitationScreen';
import { MemberScreen } from '../../screens/admin/members/MemberScreen';
import { MembersScreen } from '../../screens/admin/members/MembersScreen';

export const membersScreens = {
  management: {
    AuditLog: AuditLogScreen,
    CompanySettings: CompanySettingsScreen,
    DepartmentInvitation: DepartmentInvitationScreen,
    Invitation: InvitationScreen,
    InvitationForm: InvitationFormScreen,
    Member: MemberScreen,
    Members: MembersScreen,
  },
  shared: {
    CompanySwitcher: CompanySwitcherScreen,
    PhoneChange: PhoneChangeScreen,
    PhoneChangeCode: PhoneChangeCodeScreen,
  },
};
