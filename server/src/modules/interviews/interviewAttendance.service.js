// What a candidate sees and does on the public pages.
import { isSignInOpen } from '@lingban/domain/recruiting/interviews';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { markCandidateSignedIn, updateCandidateNote } from './interviews.queries.js';
import { listCandidateInterviews, notifyInterviewers, recordInterviewChange } from './interviews.service.js';

async function getOwnInterview(context, candidateId, interviewId) {
  const interviews = await listCandidateInterviews(context, candidateId);
  const interview = requireRecord(interviews.find(({ id }) => id === interviewId));
  if (interview.cancelledAt) {
    throw new ConflictError('interview_already_cancelled');
  }
  return interview;
}

/** Omits the interviewers, their feedback and the result. */
export async function listOwnInterviews(context, candidateId) {
  const interviews = await listCandidateInterviews(context, candidateId);
  return interviews
    .filter(interview => !interview.cancelledAt)
    .map(({ id, startAt, endAt, place, signedInAt, candidateNote }) => ({
      id,
      startAt,
      endAt,
      place,
      signedInAt,
      candidateNote,
    }));
}

/** Repeating it keeps the first time. */
export async function signInForInterview(context, candidateId, interviewId) {
  const interview = await getOwnInterview(context, candidateId, interviewId);
  if (interview.signedInAt) {
    return;
  }
  if (!isSignInOpen(interview, context.today)) {
    throw new ConflictError('interview_sign_in_closed');
  }
  await markCandidateSignedIn(context.db, interviewId);
  await notifyInterviewers(context, 'interview_signed_in', interview);
  await recordInterviewChange(context, 'interview_signed_in', interview);
}

export async function saveCandidateNote(context, candidateId, interviewId, note) {
  const interview = await getOwnInterview(context, candidateId, interviewId);
  await updateCandidateNote(context.db, interviewId, note);
  await recordInterviewChange(context, 'interview_note_saved', interview);
}
