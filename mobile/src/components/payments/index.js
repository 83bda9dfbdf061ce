export { DisburseAction } from './DisburseAction';
export { DisbursementPanel } from './DisbursementPanel';
export { PaymentSection } from './PaymentSection';
export { PaymentSheet } from './PaymentSheet';
export { PaymentStatusIndicator } from './PaymentStatusIndicator';
export { WechatLinkItem } from './WechatLinkItem';
