import { ApprovalsScreen } from '../../screens/admin/approvals/ApprovalsScreen';
import { AttendanceRequestScreen } from '../../screens/employee/requests/AttendanceRequestScreen';
import { CorrectionFormScreen } from '../../screens/employee/requests/CorrectionFormScreen';
import { LeaveFormScreen } from '../../screens/employee/requests/LeaveFormScreen';
import { MyRequestsScreen } from '../../screens/employee/requests/MyRequestsScreen';
import { OvertimeFormScreen } from '../../screens/employee/requests/OvertimeFormScreen';

export const approvalsScreens = {
  management: { Approvals: ApprovalsScreen },
  shared: {
    AttendanceRequest: AttendanceRequestScreen,
    CorrectionForm: CorrectionFormScreen,
    LeaveForm: LeaveFormScreen,
    MyRequests: MyRequestsScreen,
    OvertimeForm: OvertimeFormScreen,
  },
};
