import { randomUUID } from 'node:crypto';
import {
  createPayments,
  disburseBatch,
  retryPayment,
} from '@lingban/server/modules/payments/payments.service';
import { generatePhone } from './fictionalData.js';

/** Follows the link as WeChat's browser would, and returns the openid that the fake WeChat issued. */
export async function linkWechat(client) {
  const { url } = await client.post('/wechat-link/requests');
  const page = await (await fetch(url)).text();
  const authorizationUrl = page.match(/class="button" href="([^"]+)"/)[1].replaceAll('&amp;', '&');
  const callbackUrl = (await fetch(authorizationUrl, { redirect: 'manual' })).headers.get('Location');
  await fetch(callbackUrl);
  return new URL(callbackUrl).searchParams.get('code').replace('code-', 'openid-');
}

/** Returns the actions that the payment tests share, in place of the payroll routes that call them. */
export function createPaymentDriver(backend) {
  async function createPayingCompany() {
    const admin = await backend.createCompany();
    await admin.post('/dev/payment-credentials');
    await backend.runPendingJobs();
    return admin;
  }

  /** Returns accounts that no other payee in the database has. */
  function generateAccounts() {
    const phone = generatePhone();
    return { alipayAccount: phone, bankAccount: `62170012${phone}` };
  }

  /** Pays `payee`, which is `{ employeeId }`, `{ userId }` or `{ partnerId }`. */
  async function createPaymentTo(admin, payee, { batchId = randomUUID(), amount = '8152.50' } = {}) {
    const payment = { id: randomUUID(), amount, ...payee };
    await backend.runAsUser(admin, context =>
      createPayments(context, { batchId, title: '3月工资', payments: [payment] }),
    );
    return { ...payment, batchId };
  }

  /** Pays a new employee, and returns the payment with the employee's accounts. */
  async function createPayment(admin, { batchId, amount, ...employeeFields } = {}) {
    const fields = { ...generateAccounts(), ...employeeFields };
    const employee = await backend.createEmployee(admin, fields);
    return { ...fields, ...(await createPaymentTo(admin, { employeeId: employee.id }, { batchId, amount })) };
  }

  function requestDisbursement(admin, { batchId }, channel = 'alipay') {
    return backend.runAsUser(admin, context => disburseBatch(context, batchId, channel));
  }

  function requestRetry(admin, { id }, channel) {
    return backend.runAsUser(admin, context => retryPayment(context, id, channel));
  }

  /** Runs the jobs, and returns the payment as it then is. So do the next two functions. */
  async function disbursePayment(admin, payment, channel) {
    await requestDisbursement(admin, payment, channel);
    await backend.runPendingJobs();
    return admin.get(`/payments/${payment.id}`);
  }

  async function retryFailedPayment(admin, payment, channel) {
    await requestRetry(admin, payment, channel);
    await backend.runPendingJobs();
    return admin.get(`/payments/${payment.id}`);
  }

  async function reconcilePayment(admin, payment, { afterMinutes = 0 } = {}) {
    await backend.setTime(backend.dependencies.clock.getTime().getTime() + afterMinutes * 60_000);
    await backend.runJob('reconcile-payments');
    return admin.get(`/payments/${payment.id}`);
  }

  /** Returns the money that reached the payee's accounts. */
  async function listTransfers({ alipayAccount, bankAccount, openId }) {
    const { items } = await backend.anonymous.get('/dev/transfers');
    return items.filter(({ account }) => [alipayAccount, bankAccount, openId].includes(account));
  }

  return {
    createPayingCompany,
    generateAccounts,
    createPaymentTo,
    createPayment,
    requestDisbursement,
    requestRetry,
    disbursePayment,
    retryFailedPayment,
    reconcilePayment,
    listTransfers,
  };
}
