import { RosterImportScreen } from '../../screens/admin/roster/RosterImportScreen';

export const rosterScreens = { management: { RosterImport: RosterImportScreen }, shared: {} };
