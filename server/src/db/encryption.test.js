import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { decryptField, encryptField } from './encryption.js';

const firstKey = { version: '1', key: randomBytes(32) };
const secondKey = { version: '2', key: randomBytes(32) };

test('decrypts a value after a newer key is added', () => {
  const encryptedText = encryptField({ encryptionKeys: [firstKey] }, '王喆');

  assert.equal(decryptField({ encryptionKeys: [secondKey, firstKey] }, encryptedText), '王喆');
});

test('encrypts equal values to different ciphertexts', () => {
  const config = { encryptionKeys: [firstKey] };

  assert.notEqual(encryptField(config, 'text'), encryptField(config, 'text'));
});

test('names the missing key version', () => {
  const encryptedText = encryptField({ encryptionKeys: [firstKey] }, 'text');

  assert.throws(() => decryptField({ encryptionKeys: [secondKey] }, encryptedText), /no key with version 1/);
});
