import { LabourCostScreen } from '../../screens/admin/reports/LabourCostScreen';
import { OvertimeScreen } from '../../screens/admin/reports/OvertimeScreen';
import { RecruitingFunnelScreen } from '../../screens/admin/reports/RecruitingFunnelScreen';
import { ReportsScreen } from '../../screens/admin/reports/ReportsScreen';
import { TurnoverScreen } from '../../screens/admin/reports/TurnoverScreen';

export const reportsScreens = {
  management: {
    LabourCostReport: LabourCostScreen,
    OvertimeReport: OvertimeScreen,
    RecruitingReport: RecruitingFunnelScreen,
    Reports: ReportsScreen,
    TurnoverReport: TurnoverScreen,
  },
  shared: {},
};
