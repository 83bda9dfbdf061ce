import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isValidResidentId, isValidTaxId, maskAccount, maskIdentifier } from './identifiers.js';
import { normalizePhone } from './phone.js';

for (const text of ['138 0013 8010', '+86 138-0013-8010', '008613800138010', '１３８００１３８０１０']) {
  test(`normalizes the phone "${text}"`, () => {
    assert.equal(normalizePhone(text), '13800138010');
  });
}

test('rejects a phone with a missing digit', () => {
  assert.equal(normalizePhone('1380013801'), null);
});

test('accepts a tax ID whose check character is 0', () => {
  assert.equal(isValidTaxId('91310115TATBD0G240'), true);
});

test('rejects a tax ID with a wrong check character', () => {
  assert.equal(isValidTaxId('91350100M000100Y44'), false);
});

test('accepts a resident ID whose check character is X', () => {
  assert.equal(isValidResidentId('31010119770304906X'), true);
});

test('rejects a resident ID with a wrong check digit', () => {
  assert.equal(isValidResidentId('310101197703049061'), false);
});

test('masks all but the last four characters of an identifier', () => {
  assert.equal(maskIdentifier('6217001210001000007'), '****0007');
});

test('masks the local part of an email account', () => {
  assert.equal(maskAccount('wangzhe@example.com'), 'w****@example.com');
});
