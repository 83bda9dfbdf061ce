import { decryptField } from '@lingban/server/db/encryption';
import { runAuthorized } from '@lingban/server/http/authentication';
import { handleError } from '@lingban/server/http/refusals';
import { ALL_USERS, ANY_ACCOUNT } from '@lingban/server/http/roles';
import {
  runConnectionTest,
  saveMerchantAccount,
} from '@lingban/server/modules/payments/merchantAccounts.service';
import { Router } from 'express';
import sql from 'sql-template-tag';
import { ALIPAY_MERCHANT, WECHAT_MERCHANT } from './fakes/paymentProviders/credentials.js';
import { ACCOUNT_BEHAVIORS } from './fakes/paymentProviders/ledger.js';

const MERCHANTS = { alipay: ALIPAY_MERCHANT, wechat: WECHAT_MERCHANT };

// Tests the connection before it responds, so that the company can pay at once.
async function storeCredentials(context) {
  for (const [provider, merchant] of Object.entries(MERCHANTS)) {
    await saveMerchantAccount(context, provider, merchant);
    context.runAfterCommit(() => runConnectionTest(context, { companyId: context.companyId, provider }));
  }
  return { providers: Object.keys(MERCHANTS) };
}

async function listPayoutAccounts({ db, config }, ledger) {
  const rows = await db.queryRows(sql`
    SELECT name, account_encrypted
    FROM (
      SELECT name, ARRAY[alipay_account_encrypted, bank_account_encrypted] AS accounts FROM employees
      UNION ALL
      SELECT name, ARRAY[alipay_account_encrypted, bank_account_encrypted] FROM partners
      UNION ALL
      SELECT legal_name, ARRAY[alipay_account_encrypted, bank_account_encrypted] FROM payee_profiles
      UNION ALL
      SELECT name, ARRAY[open_id_encrypted] FROM wechat_links JOIN user_names USING (user_id)
    ) payee, unnest(accounts) WITH ORDINALITY AS account (account_encrypted, position)
    WHERE account_encrypted IS NOT NULL
    ORDER BY name, position, account_encrypted
  `);
  const items = [];
  for (const { name, accountEncrypted } of rows) {
    const account = decryptField(config, accountEncrypted);
    items.push({ name, account, behavior: await ledger.getBehavior(account) });
  }
  return { items };
}

export function createPaymentRouter(dependencies, { ledger }) {
  const router = Router();

  function createBearerHandlers(roles, handler) {
    async function handleRequest(request, response) {
      // handleError reads both properties, which the production app's middleware sets.
      Object.assign(request, { language: 'en', log: dependencies.logger });
      response.json(await runAuthorized(dependencies, request, roles, handler));
    }
    return [handleRequest, handleError];
  }

  router.post('/payment-credentials', createBearerHandlers(ALL_USERS, storeCredentials));

  router.get(
    '/payment-accounts',
    createBearerHandlers(ANY_ACCOUNT, context => listPayoutAccounts(context, ledger)),
  );

  router.put('/payment-accounts/:account', async (request, response) => {
    const { account } = request.params;
    const behavior = request.body?.behavior;
    if (!ACCOUNT_BEHAVIORS.includes(behavior)) {
      const message = `behavior must be one of: ${ACCOUNT_BEHAVIORS.join(', ')}`;
      response.status(422).json({ code: 'invalid_fields', message });
      return;
    }
    await ledger.setBehavior(account, behavior);
    response.json({ account, behavior });
  });

  router.get('/transfers', async (request, response) => {
    response.json({ items: await ledger.listPaidTransfers() });
  });

  // Stands in for the payees, who accept each transfer inside WeChat.
  router.post('/wechat-confirmations', async (request, response) => {
    response.json({ confirmedCount: await ledger.changeTransferStates({ from: 'processing', to: 'paid' }) });
  });

  return router;
}
