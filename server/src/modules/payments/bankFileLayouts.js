// The headers are the banks' own, so they are Chinese in every language.
const SEQUENCE = { header: '序号', key: 'sequence', type: 'number' };
const ACCOUNT = { header: '账号', key: 'account', width: 26 };
const PAYEE_NAME = { header: '户名', key: 'payeeName' };
const AMOUNT = { header: '金额', key: 'amount', type: 'amount' };
const BANK_NAME = { header: '开户行', key: 'bankName', width: 26 };
const REMARK = { header: '备注', key: 'remark', width: 36 };

const LAYOUT_COLUMNS = {
  generic: [SEQUENCE, ACCOUNT, PAYEE_NAME, AMOUNT, BANK_NAME, REMARK],
  ccb: [
    SEQUENCE,
    ACCOUNT,
    PAYEE_NAME,
    AMOUNT,
    { header: '跨行标识', key: 'ccbInterbankFlag' },
    { ...BANK_NAME, header: '行名' },
    { header: '联行行号', key: 'branchCode' },
    { header: '摘要', key: 'summary', width: 24 },
    REMARK,
  ],
  cmb: [
    ACCOUNT,
    PAYEE_NAME,
    AMOUNT,
    BANK_NAME,
    { header: '开户地', key: 'branchCity' },
    { ...REMARK, header: '汇款备注' },
  ],
};

const CCB_NAME = /建设银行|建行|construction bank|\bccb\b/i;
const MAX_SUMMARY_LENGTH = 18;

export const RESULT_COLUMNS = [
  {
    key: 'account',
    type: 'identifier',
    isRequired: true,
    headers: [
      '账号',
      'Account',
      '帐号',
      '收款账号',
      '收款人账号',
      '收方账号',
      '卡号',
      '银行卡号',
      'Account number',
      'Bank account',
    ],
  },
  {
    key: 'amount',
    type: 'amount',
    isRequired: true,
    headers: ['金额', 'Amount', '交易金额', '代发金额', '付款金额', '转账金额'],
  },
  {
    key: 'status',
    type: 'choice',
    isRequired: true,
    headers: ['状态', 'Status', '结果', '处理结果', '处理状态', '交易结果', '交易状态', '代发状态', 'Result'],
    choices: {
      sent: [
        '成功',
        'Paid',
        '交易成功',
        '处理成功',
        '代发成功',
        '转账成功',
        '已入账',
        'Success',
        'Succeeded',
        'Sent',
      ],
      failed: [
        '失败',
        'Failed',
        '交易失败',
        '处理失败',
        '代发失败',
        '转账失败',
        '退票',
        '已退回',
        'Fail',
        'Returned',
      ],
      pending: ['处理中', 'Processing', '待处理', '银行处理中', 'Pending'],
    },
  },
  { key: 'reason', headers: ['失败原因', 'Reason', '原因', '错误信息', '结果说明', 'Failure reason'] },
  { key: 'remark', headers: ['备注', 'Remark', '汇款备注'] },
];

export function buildBankSheet({ layout, reference }, lines) {
  const rows = lines.map((line, index) => {
    const summary = [...line.title].slice(0, MAX_SUMMARY_LENGTH).join('');
    return {
      ...line,
      sequence: index + 1,
      ccbInterbankFlag: CCB_NAME.test(line.bankName) ? '0' : '1',
      summary,
      remark: `${reference} ${summary}`,
    };
  });
  return { name: '代发明细', columns: LAYOUT_COLUMNS[layout], rows };
}
