import { ExitScreen } from '../../screens/admin/exits/ExitScreen';
import { ExitsScreen } from '../../screens/admin/exits/ExitsScreen';
import { SettlementFormScreen } from '../../screens/admin/exits/SettlementFormScreen';

export const exitsScreens = {
  management: { Exit: ExitScreen, Exits: ExitsScreen, ExitSettlementForm: SettlementFormScreen },
  shared: {},
};
