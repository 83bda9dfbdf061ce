import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { decideAfterQuery, decideAfterSend, SEND_EXPIRY_MS } from './attemptActions.js';
import { matchBankResults } from './bankResults.js';
import { selectDestination } from './channels.js';

describe('selectDestination', () => {
  const wechat = { transferLimit: '200.00', payeeDailyLimit: '2000.00' };

  function selectFor(channel, { amount = '200.00', isBankCardEnabled = false, ...payee }) {
    const merchantSettings = { alipay: { isBankCardEnabled }, wechat };
    const { method, reasonCode } = selectDestination({ channel, payee, amount, merchantSettings });
    return method ?? reasonCode;
  }

  test('alipay does not pay a bank account without the bank card product', () => {
    assert.equal(selectFor('alipay', { bankAccount: '62170012' }), 'alipay_account_missing');
  });

  test('bank uses a batch file without the bank card product', () => {
    assert.equal(selectFor('bank', { bankAccount: '62170012' }), 'bank_file');
  });

  test('bank_file uses a batch file even with the bank card product', () => {
    assert.equal(selectFor('bank_file', { bankAccount: '62170012', isBankCardEnabled: true }), 'bank_file');
  });

  test('wechat accepts an amount that reaches both limits exactly', () => {
    assert.equal(selectFor('wechat', { wechatOpenId: 'openid', wechatAmountToday: '1800.00' }), 'wechat');
  });

  test('wechat refuses one fen over the transfer limit', () => {
    assert.equal(selectFor('wechat', { wechatOpenId: 'openid', amount: '200.01' }), 'wechat_transfer_limit');
  });
});

describe('attempt actions', () => {
  const ATTEMPT = {
    state: 'open',
    paymentStatus: 'pending',
    lastSentAt: new Date(0),
    unansweredSendCount: 1,
    retry: null,
  };

  function decideFor(outcome, { elapsedMs = 0, ...attempt }) {
    return decideAfterQuery({ ...ATTEMPT, ...attempt }, { outcome }, new Date(elapsedMs));
  }

  test('"not found" confirms an unanswered send only from 10 minutes after it', () => {
    assert.equal(decideFor('not_found', { retry: 'new_destination', elapsedMs: SEND_EXPIRY_MS - 1 }), 'wait');
    assert.equal(decideFor('not_found', { retry: 'new_destination', elapsedMs: SEND_EXPIRY_MS }), 'close');
  });

  test('"not found" does not resend a transfer that the provider has accepted', () => {
    assert.equal(decideFor('not_found', { isAccepted: true, elapsedMs: SEND_EXPIRY_MS }), 'wait');
  });

  test('a failed payment is not sent again without a retry', () => {
    assert.equal(decideFor('not_found', { paymentStatus: 'failed', elapsedMs: SEND_EXPIRY_MS }), 'expire');
  });

  test('a payment fails after 10 sends that end in an unlisted error code', () => {
    const attempt = { reasonDetail: 'UNLISTED_CODE' };

    assert.equal(decideFor('not_found', { ...attempt, unansweredSendCount: 9 }), 'send');
    assert.equal(decideFor('not_found', { ...attempt, unansweredSendCount: 10 }), 'fail');
  });

  test('a payment whose sends time out is sent again without a limit', () => {
    assert.equal(decideFor('not_found', { unansweredSendCount: 100 }), 'send');
  });

  test('a failed transfer stays open while another send may still arrive', () => {
    assert.equal(decideFor('failed', {}), 'fail');
    assert.equal(decideAfterSend(ATTEMPT, { outcome: 'failed' }), 'fail');
  });

  test('a refused query allows another channel only if every send was refused', () => {
    const attempt = { retry: 'new_destination', elapsedMs: SEND_EXPIRY_MS };

    assert.equal(decideFor('refused', attempt), 'fail');
    assert.equal(decideFor('refused', { ...attempt, unansweredSendCount: 0 }), 'close');
  });

  test('a succeeded transfer stays succeeded when the provider no longer knows it', () => {
    assert.equal(decideFor('not_found', { state: 'succeeded', paymentStatus: 'sent' }), 'wait');
  });

  test('a refused resend does not fail a transfer that the provider has accepted', () => {
    assert.equal(decideAfterSend({ ...ATTEMPT, isAccepted: true }, { outcome: 'refused' }), 'wait');
  });
});

describe('matchBankResults', () => {
  const ENTRY = { account: '62170012', amount: '100.00' };

  function matchEntries(lines, rows) {
    const { results, errors } = matchBankResults({
      lines: lines.map(line => ({ ...ENTRY, status: 'pending', ...line })),
      rows: rows.map(row => ({ ...ENTRY, status: 'sent', ...row })),
      fileReference: 'LB0000000A',
    });
    return [...results.map(result => result.status), ...errors.map(error => error.code)];
  }

  test('a row with another amount matches no line', () => {
    assert.deepEqual(matchEntries([{}], [{ amount: '100.01' }]), ['unmatched']);
  });

  test('a row that the bank is still processing gives no result', () => {
    assert.deepEqual(matchEntries([{}], [{ status: 'pending' }]), []);
  });

  test('equal lines match equal rows that have one status', () => {
    assert.deepEqual(matchEntries([{}, {}], [{}, {}]), ['sent', 'sent']);
  });

  test('equal lines with different results are ambiguous', () => {
    assert.deepEqual(matchEntries([{}, {}], [{}, { status: 'failed' }]), ['ambiguous', 'ambiguous']);
  });

  test('two rows for one line are reported', () => {
    assert.deepEqual(matchEntries([{}], [{}, {}]), ['repeated', 'repeated']);
  });

  test('a row that repeats the recorded result changes nothing', () => {
    assert.deepEqual(matchEntries([{ status: 'sent' }], [{}]), []);
  });

  test('a row cannot reverse a recorded result', () => {
    assert.deepEqual(matchEntries([{ status: 'sent' }], [{ status: 'failed' }]), ['conflict']);
  });

  test("refuses another month's results with the same accounts and amounts", () => {
    assert.deepEqual(matchEntries([{}], [{ remark: 'LB0000000B 2月工资' }]), ['other_file']);
  });
});
