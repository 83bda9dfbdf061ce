import { DashboardLayoutScreen } from '../../screens/admin/dashboard/DashboardLayoutScreen';

export const dashboardScreens = { management: {}, shared: { DashboardLayout: DashboardLayoutScreen } };
