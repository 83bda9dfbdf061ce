import { formatYuan } from '@lingban/domain/money';

function formatChineseDetail(detail) {
  return detail ? `（${detail}）` : '';
}

function formatEnglishDetail(detail) {
  return detail ? ` (${detail})` : '';
}

export const messages = {
  payment_reason_awaiting_export: {
    zh: '等待生成银行代发文件',
    en: 'Waiting for the bank file to be created.',
  },
  payment_reason_awaiting_bank_result: {
    zh: '已列入代发文件，等待银行结果',
    en: "In a bank file, waiting for the bank's result.",
  },
  payment_reason_awaiting_payee: {
    zh: '等待收款人在 24 小时内到微信确认收款',
    en: 'Waiting to be accepted in WeChat, within 24 hours.',
  },
  payment_reason_processing: { zh: '已受理，正在入账', en: 'Accepted and on its way.' },
  payment_reason_outcome_unknown: {
    zh: '支付平台暂未返回结果，系统每分钟自动查询，请勿另行付款',
    en: 'No result from the provider yet. We check every minute. Do not pay another way.',
  },
  payment_reason_verifying_earlier_transfer: {
    zh: '正在确认上一次转账没有到账，约 10 分钟后自动继续',
    en: 'Confirming that the earlier transfer did not arrive. This continues by itself in about 10 minutes.',
  },
  payment_reason_alipay_account_missing: { zh: '未填写支付宝账号', en: 'No Alipay account is on file.' },
  payment_reason_bank_account_missing: { zh: '未填写银行卡号', en: 'No bank account is on file.' },
  payment_reason_wechat_not_linked: {
    zh: '收款人尚未在灵班绑定微信',
    en: 'The payee has not linked WeChat in Lingban.',
  },
  payment_reason_wechat_transfer_limit: {
    zh: ({ detail }) => `超过微信单笔 ${formatYuan(detail)} 的限额`,
    en: ({ detail }) => `Over the WeChat limit of ${formatYuan(detail)} a transfer.`,
  },
  payment_reason_wechat_daily_limit: {
    zh: ({ detail }) => `超过微信每人每日 ${formatYuan(detail)} 的限额`,
    en: ({ detail }) => `Over the WeChat limit of ${formatYuan(detail)} a person a day.`,
  },
  payment_reason_payee_not_found: {
    zh: '收款账号不存在或与姓名不符，请核对后重试',
    en: 'The account does not exist or has another name. Check it and retry.',
  },
  payment_reason_payee_name_mismatch: {
    zh: '姓名与收款账户的实名不一致',
    en: 'The name does not match the verified name of the account.',
  },
  payment_reason_payee_account_ambiguous: {
    zh: '该手机号对应多个支付宝账户，请改用邮箱账号',
    en: 'Several Alipay accounts use this phone number. Use the email of the account.',
  },
  payment_reason_payee_account_restricted: {
    zh: '收款账户已被冻结或限制收款',
    en: 'The account is frozen or cannot receive money.',
  },
  payment_reason_payee_not_verified: {
    zh: '收款账户尚未完成实名认证',
    en: 'The account has not completed identity verification.',
  },
  payment_reason_bank_card_invalid: {
    zh: '银行卡号或户名有误，请核对后重试',
    en: 'The bank account number or name is wrong. Check it and retry.',
  },
  payment_reason_balance_insufficient: {
    zh: '公司账户余额不足，充值后可重试',
    en: "The company's balance is too low. Top it up and retry.",
  },
  payment_reason_merchant_restricted: {
    zh: '公司的商户账户被限制付款，请联系支付平台',
    en: "The company's merchant account cannot pay. Contact the provider.",
  },
  payment_reason_limit_exceeded: {
    zh: '超过支付平台的转账限额，请改日重试或换一种方式',
    en: "Over the provider's transfer limit. Retry another day or pay another way.",
  },
  payment_reason_request_invalid: {
    zh: '支付平台不接受这笔转账的信息，请核对收款账户和“发薪渠道”',
    en: 'The provider did not accept the details. Check the account and Payment channels.',
  },
  payment_reason_product_not_enabled: {
    zh: '公司尚未在支付平台开通该转账产品',
    en: 'The company has not enabled this transfer product with the provider.',
  },
  payment_reason_transfer_scene_invalid: {
    zh: '转账场景与在支付宝申报的不一致，请管理员检查“发薪渠道”',
    en: 'The transfer scene is not the one declared to Alipay. An Admin can change it in Payment channels.',
  },
  payment_reason_credentials_invalid: {
    zh: '支付平台不认可公司的密钥或证书，请管理员检查“发薪渠道”',
    en: "The provider rejected the company's key or certificates. An Admin can check Payment channels.",
  },
  payment_reason_address_not_allowed: {
    zh: '服务器地址不在支付平台的 IP 白名单中',
    en: "The server's address is not on the provider's IP allowlist.",
  },
  payment_reason_provider_unreachable: {
    zh: '无法连接支付平台，请稍后重试',
    en: 'The provider could not be reached. Retry later.',
  },
  payment_reason_no_response: {
    zh: ({ detail }) => `支付平台没有给出有效答复${formatChineseDetail(detail)}，请稍后重试`,
    en: ({ detail }) => `The provider gave no usable answer${formatEnglishDetail(detail)}. Retry later.`,
  },
  payment_reason_confirmation_expired: {
    zh: '24 小时内未在微信确认收款，款项已退回公司',
    en: 'Not accepted in WeChat within 24 hours. The money went back to the company.',
  },
  payment_reason_transfer_failed: {
    zh: ({ detail }) => `支付平台未能完成转账${formatChineseDetail(detail)}`,
    en: ({ detail }) => `The provider could not complete the transfer${formatEnglishDetail(detail)}.`,
  },
  payment_reason_bank_refused: {
    zh: ({ detail }) => `银行未付款${formatChineseDetail(detail)}`,
    en: ({ detail }) => `The bank did not pay${formatEnglishDetail(detail)}.`,
  },
  payment_reason_bank_returned: {
    zh: '银行已退回这笔款项，请核对银行卡后重试',
    en: 'The bank sent the money back. Check the account and retry.',
  },
};
