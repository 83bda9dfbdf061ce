import { buildDemoPhone } from '../demoPeople.js';

/** Adds a pending invitation, and a role change that notifies its user. */
export async function seedStep({ admin, clients, language, selectText }) {
  await admin.post('/invitations', {
    phone: buildDemoPhone(language, 89),
    name: selectText('沈佳怡', 'Jenny Shen'),
    role: 'hr',
  });
  await admin.patch(`/users/${clients.chef.session.user.id}`, { role: 'interviewer' });
}
