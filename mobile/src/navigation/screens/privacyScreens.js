import { AccountClosureScreen } from '../../screens/account/AccountClosureScreen';
import { ConsentsScreen } from '../../screens/account/ConsentsScreen';
import { PersonalExportScreen } from '../../screens/account/PersonalExportScreen';
import { EvidenceExportScreen } from '../../screens/admin/evidence/EvidenceExportScreen';
import { PrivacyNoticeScreen } from '../../screens/auth/PrivacyNoticeScreen';

export const privacyScreens = {
  management: { EvidenceExport: EvidenceExportScreen },
  shared: {
    AccountClosure: AccountClosureScreen,
    Consents: ConsentsScreen,
    PersonalExport: PersonalExportScreen,
    PrivacyNotice: PrivacyNoticeScreen,
  },
};
