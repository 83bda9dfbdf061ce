import { ConflictError } from '../../http/errors.js';
import {
  buildCandidateNotification,
  createCandidates,
  lockRecruiting,
  recordCandidateChange,
  storeResume,
} from '../candidates/candidates.service.js';
import { validateUpload } from '../files/files.service.js';
import { notifyManagers } from '../notifications/notifications.service.js';

/**
 * `application` is the output of applicationSchema, with an optional `referrerUserId`. Returns the new
 * candidate's ID, or undefined for a repeat, which a public page must not show differently.
 */
export async function submitApplication(context, position, application, file) {
  if (position.status === 'closed') {
    throw new ConflictError('position_closed');
  }
  // The file is checked first, so that a repeat gets the same refusal as a first application.
  const resume = file && (await validateUpload(file, 'resume'));
  await lockRecruiting(context);
  const [candidateId] = await createCandidates(context, [
    { ...application, positionId: position.id, consentedAt: context.now },
  ]);
  if (!candidateId) {
    return undefined;
  }
  if (resume) {
    await storeResume(context, candidateId, resume);
  }
  const candidate = { id: candidateId, name: application.name, positionTitle: position.title };
  await recordCandidateChange(context, 'candidate_applied', candidate);
  await notifyManagers(context, buildCandidateNotification('candidate_applied', candidate));
  return candidateId;
}
