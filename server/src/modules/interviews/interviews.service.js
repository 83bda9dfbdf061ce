import { addDays, toInstant } from '@lingban/domain/dates';
import { calculateAverageScore, INTERVIEWER_ROLES } from '@lingban/domain/recruiting/interviews';
import { ConflictError, ForbiddenError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges } from '../audit/audit.service.js';
import { lockRecruiting, recordCandidateChange } from '../candidates/candidates.service.js';
import { readFile } from '../files/files.service.js';
import { createNotifications } from '../notifications/notifications.service.js';
import {
  findInterview,
  selectCandidateInterviews,
  selectInterviewers,
  selectInterviewPage,
  updateFeedback,
  updateResult,
} from './interviews.queries.js';

/** `score` is `averageScore` as an integer, and `notes` joins every interviewer's notes. */
function formatInterview({ resumeFileId, ...interview }) {
  const { id, interviewers } = interview;
  const averageScore = calculateAverageScore(interviewers);
  const notes = interviewers.map(interviewer => interviewer.notes).filter(Boolean);
  return {
    ...interview,
    interviewerIds: interviewers.map(interviewer => interviewer.userId),
    averageScore,
    score: averageScore && Math.round(averageScore),
    notes: notes.join('\n') || null,
    resumeUrl: resumeFileId && `/interviews/${id}/resume`,
  };
}

/** Admin and HR users see every interview, and an interviewer only their own. */
function getInterviewerFilter(actor) {
  return actor.isManager ? undefined : actor.userId;
}

async function loadVisibleInterview({ db, actor }, interviewId) {
  return requireRecord(await findInterview(db, interviewId, getInterviewerFilter(actor)));
}

export function recordInterviewChange(context, action, interview, changes) {
  const { candidateId: id, candidateName: name, positionTitle } = interview;
  return recordCandidateChange(context, action, { id, name, positionTitle }, changes);
}

/** Notifies `userIds` except the actor. A cancelled or unassigned interview opens the schedule instead. */
export function notifyInterviewers(context, kind, interview, userIds = interview.interviewerIds) {
  const { id: interviewId, positionTitle, startAt, endAt } = interview;
  const target =
    kind === 'interview_cancelled'
      ? { screen: 'Interviews' }
      : { screen: 'Interview', params: { interviewId } };
  return createNotifications(
    context,
    userIds
      .filter(userId => userId !== context.actor?.userId)
      .map(userId => ({ userId, kind, parameters: { positionTitle, startAt, endAt }, target })),
  );
}

export async function getInterview(context, interviewId) {
  return formatInterview(await loadVisibleInterview(context, interviewId));
}

export async function lockScheduledInterview(context, interviewId) {
  await lockRecruiting(context);
  const interview = await getInterview(context, interviewId);
  if (interview.cancelledAt) {
    throw new ConflictError('interview_already_cancelled');
  }
  return interview;
}

/** Lists the interviews that are not cancelled and start on the dates `from` through `to`. */
export async function listInterviews({ db, actor }, { from, to, ...query }) {
  const rows = await selectInterviewPage(db, {
    ...query,
    interviewerId: getInterviewerFilter(actor),
    startsFrom: from && toInstant(from),
    startsBefore: to && toInstant(addDays(to, 1)),
  });
  return buildPage(rows.map(formatInterview), query.limit, interview => [interview.startAt, interview.id]);
}

/** Includes cancelled interviews, latest first. */
export async function listCandidateInterviews({ db }, candidateId) {
  return (await selectCandidateInterviews(db, candidateId)).map(formatInterview);
}

export function listInterviewers({ db }) {
  return selectInterviewers(db, INTERVIEWER_ROLES);
}

/** Checks access on each read, so it ends when an interviewer is replaced, changes role or leaves. */
export async function readInterviewResume(context, interviewId) {
  const { resumeFileId } = await loadVisibleInterview(context, interviewId);
  return readFile(context, resumeFileId);
}

export async function saveFeedback(context, interviewId, feedback) {
  const interview = await lockScheduledInterview(context, interviewId);
  const ownFeedback = interview.interviewers.find(({ userId }) => userId === context.actor.userId);
  if (!ownFeedback) {
    throw new ForbiddenError('interview_not_assigned');
  }
  await updateFeedback(context.db, interviewId, ownFeedback.userId, feedback);
  const changes = describeChanges(ownFeedback, { score: feedback.score });
  await recordInterviewChange(context, 'interview_feedback_saved', interview, changes);
  return getInterview(context, interviewId);
}

export async function setInterviewResult(context, interviewId, result) {
  const interview = await lockScheduledInterview(context, interviewId);
  await updateResult(context.db, interviewId, result);
  const changes = describeChanges({ interviewResult: interview.result }, { interviewResult: result });
  await recordInterviewChange(context, 'interview_result_set', interview, changes);
  return getInterview(context, interviewId);
}
