import { AlipayMerchantScreen } from '../../screens/admin/payments/AlipayMerchantScreen';
import { BankFileScreen } from '../../screens/admin/payments/BankFileScreen';
import { BankResultImportScreen } from '../../screens/admin/payments/BankResultImportScreen';
import { PaymentSettingsScreen } from '../../screens/admin/payments/PaymentSettingsScreen';
import { WechatMerchantScreen } from '../../screens/admin/payments/WechatMerchantScreen';
import { PayeeProfileScreen } from '../../screens/employee/payments/PayeeProfileScreen';
import { PaymentDetailScreen } from '../../screens/employee/payments/PaymentDetailScreen';

export const paymentsScreens = {
  management: {
    AlipayMerchant: AlipayMerchantScreen,
    BankFile: BankFileScreen,
    BankResultImport: BankResultImportScreen,
    PaymentSettings: PaymentSettingsScreen,
    WechatMerchant: WechatMerchantScreen,
  },
  shared: {
    PayeeProfile: PayeeProfileScreen,
    PaymentDetail: PaymentDetailScreen,
  },
};
