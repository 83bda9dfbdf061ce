export function describeLeavePay(t, payPercent) {
  if (payPercent === 0) {
    return t('approvals.pay.none');
  }
  return payPercent === 100 ? t('approvals.pay.full') : t('approvals.pay.partial', { payPercent });
}
