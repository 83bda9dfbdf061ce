import { ComplianceAlertsScreen } from '../../screens/admin/compliance/ComplianceAlertsScreen';

export const complianceScreens = { management: { ComplianceAlerts: ComplianceAlertsScreen }, shared: {} };
