import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createErrorMap } from './errorMap.js';
import {
  amountSchema,
  bankAccountSchema,
  buildTextSchema,
  dateSchema,
  makeOptional,
  phoneSchema,
} from './fields.js';

function getErrorMessage(schema, value, language = 'en') {
  return schema.safeParse(value, { error: createErrorMap(language) }).error.issues[0].message;
}

test('parses a numeric amount to a decimal string', () => {
  assert.equal(amountSchema.parse(8000.5), '8000.50');
});

test('rejects an amount with three decimals', () => {
  assert.equal(getErrorMessage(amountSchema, '1.005'), 'Enter an amount with at most two decimals');
});

test('rejects a date that does not exist', () => {
  assert.equal(getErrorMessage(dateSchema, '2026-02-30'), 'Enter a valid date');
});

test('rejects text that contains NUL', () => {
  assert.equal(getErrorMessage(buildTextSchema(10), 'a\u0000b'), 'Contains a character that cannot be saved');
});

test('accepts text outside the Basic Multilingual Plane', () => {
  assert.equal(buildTextSchema(10).parse('𠮷田'), '𠮷田');
});

test('parses blank optional text to null', () => {
  assert.equal(makeOptional(phoneSchema).parse('  '), null);
});

test('removes the spaces from a bank account', () => {
  assert.equal(bankAccountSchema.parse('6217 0012 1000 1000 007'), '6217001210001000007');
});

test('describes an issue in the requested language', () => {
  assert.equal(getErrorMessage(phoneSchema, '123', 'zh'), '请输入有效的手机号');
});
