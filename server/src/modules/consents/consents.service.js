import { selectActiveConsents, upsertConsent } from './consents.queries.js';

export function listConsents({ db, actor }) {
  return selectActiveConsents(db, actor.userId);
}

export function grantConsent({ db, actor }, kind) {
  return upsertConsent(db, actor.userId, kind);
}
