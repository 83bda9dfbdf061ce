import { buildResidentId } from '../../testing/fictionalData.js';
import { linkWechat } from '../../testing/paymentBuilders.js';
import { getDemoLeader } from '../demoPeople.js';

const LEADER_ID_INDEX = 900;

/** Connects both fake providers, and gives the group leader, who is not an employee, a payee profile. */
export async function seedStep({ admin, clients, language }) {
  await admin.post('/dev/payment-credentials');
  await linkWechat(clients.employee);

  const { name, phone } = getDemoLeader(language);
  await clients.leader.post('/consents', { kind: 'id_number' });
  await clients.leader.post('/consents', { kind: 'payout_account' });
  await clients.leader.put('/payee-profile', {
    legalName: name,
    idNumber: buildResidentId(LEADER_ID_INDEX),
    alipayAccount: phone,
  });
}
