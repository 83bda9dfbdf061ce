import sql from 'sql-template-tag';
import { buildDemoPhone } from '../demoPeople.js';

function markOldNotificationsRead({ db }) {
  return db.executeStatement(sql`
    UPDATE notifications SET read_at = created_at WHERE created_at < business_now() - interval '3 days'
  `);
}

/** Adds a pending invitation, and a role change that notifies its user. */
export async function seedStep({ admin, backend, clients, language, selectText }) {
  await admin.post('/invitations', {
    phone: buildDemoPhone(language, 89),
    name: selectText('沈佳怡', 'Jenny Shen'),
    role: 'hr',
  });
  await admin.patch(`/users/${clients.chef.session.user.id}`, { role: 'interviewer' });
  await backend.runAsUser(admin, markOldNotificationsRead);
}
