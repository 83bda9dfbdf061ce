import { randomUUID } from 'node:crypto';
import { METHOD_PROVIDERS, PAYMENT_PROVIDERS } from '@lingban/domain/payments/channels';
import { decryptField, encryptField } from '../../db/encryption.js';
import { runInCompany } from '../../db/transaction.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import {
  countUnresolvedAttempts,
  deleteMerchantAccount,
  resetConnectionStatus,
  selectMerchantAccounts,
  updateConnectionStatus,
  upsertMerchantAccount,
} from './merchantAccounts.queries.js';
import { parseMerchantInput } from './merchantCredentials.js';
import { describePaymentReason } from './paymentReasons.js';

function listProviderMethods(provider) {
  return Object.keys(METHOD_PROVIDERS).filter(method => METHOD_PROVIDERS[method] === provider);
}

async function findMerchantAccount({ db, config }, provider) {
  const account = (await selectMerchantAccounts(db)).find(candidate => candidate.provider === provider);
  return account && { ...account, secrets: JSON.parse(decryptField(config, account.secretsEncrypted)) };
}

/** Returns the settings and secrets that a provider's adapter takes, or undefined. */
export async function findMerchant(context, provider) {
  const account = await findMerchantAccount(context, provider);
  return account && { ...account.settings, ...account.secrets };
}

/** Maps each provider that has passed a connection test to its settings. */
export async function getMerchantSettings({ db }) {
  const accounts = (await selectMerchantAccounts(db)).filter(account => account.isVerified);
  return Object.fromEntries(accounts.map(account => [account.provider, account.settings]));
}

/** Returns one entry per provider, without secrets. */
export async function listMerchantAccounts({ db, language }) {
  const accounts = await selectMerchantAccounts(db);
  return PAYMENT_PROVIDERS.map(provider => {
    const account = accounts.find(candidate => candidate.provider === provider) ?? {};
    return {
      provider,
      settings: account.settings ?? null,
      connectionStatus: account.connectionStatus ?? 'not_configured',
      connectionReason: describePaymentReason(language, account),
    };
  });
}

export async function requestConnectionTest(context, provider) {
  requireRecord(await resetConnectionStatus(context.db, provider));
  await enqueueJob(context, 'test-merchant-connection', { provider });
  return (await listMerchantAccounts(context)).find(account => account.provider === provider);
}

// Another merchant would answer "not found" for a transfer that this one has paid.
async function assertNoUnresolvedAttempts({ db }, provider) {
  const paymentCount = await countUnresolvedAttempts(db, listProviderMethods(provider));
  if (paymentCount > 0) {
    throw new ConflictError('merchant_has_unresolved_payments', { paymentCount });
  }
}

/** A setting that `input` omits keeps its stored value. */
export async function saveMerchantAccount(context, provider, input) {
  await context.db.acquireLock('payments');
  const storedAccount = await findMerchantAccount(context, provider);
  const fields = { ...storedAccount?.settings, ...input };
  const { settings, secrets } = parseMerchantInput(context, provider, fields, storedAccount?.secrets);
  const changes = describeChanges(storedAccount?.settings ?? {}, settings);
  const isSameMerchant = !changes.appId && !changes.merchantId;
  if (!isSameMerchant) {
    await assertNoUnresolvedAttempts(context, provider);
  }
  await upsertMerchantAccount(context.db, {
    provider,
    settings,
    secretsEncrypted: encryptField(context.config, JSON.stringify(secrets)),
    isVerified: isSameMerchant && storedAccount.isVerified,
  });
  await recordAuditEntry(context, {
    action: `${provider}_merchant_saved`,
    recordType: 'merchant_account',
    changes,
  });
  return requestConnectionTest(context, provider);
}

export async function removeMerchantAccount(context, provider) {
  await context.db.acquireLock('payments');
  await assertNoUnresolvedAttempts(context, provider);
  requireRecord(await deleteMerchantAccount(context.db, provider));
  await recordAuditEntry(context, { action: `${provider}_merchant_removed`, recordType: 'merchant_account' });
}

// A provider answers "not found" for an unused transfer number only after it has accepted the signature.
async function testConnection({ paymentChannels }, { provider, settings, secrets }) {
  const client = await paymentChannels[provider].createClient({ ...settings, ...secrets });
  const result = await client.queryTransfer({
    transferNumber: randomUUID().replaceAll('-', ''),
    method: listProviderMethods(provider)[0],
  });
  if (result.outcome === 'not_found') {
    return { status: 'connected' };
  }
  return {
    status: 'failed',
    reasonCode: result.reasonCode ?? 'no_response',
    reasonDetail: result.providerCode,
  };
}

export async function runConnectionTest(dependencies, { companyId, provider }) {
  const account = await runInCompany(dependencies, companyId, context =>
    findMerchantAccount(context, provider),
  );
  if (!account) {
    return;
  }
  // An SDK throws for a certificate that it cannot parse, such as an SM2 one.
  const connection = await testConnection(dependencies, account).catch(error => {
    dependencies.logger.warn({ err: error, provider }, 'Provider client could not be created');
    return { status: 'failed', reasonCode: 'credentials_invalid' };
  });
  await runInCompany(dependencies, companyId, ({ db }) => updateConnectionStatus(db, account, connection));
}
