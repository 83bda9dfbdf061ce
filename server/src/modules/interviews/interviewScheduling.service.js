import { randomUUID } from 'node:crypto';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { describeChanges } from '../audit/audit.service.js';
import {
  assertCandidateActive,
  getCandidate,
  lockCandidate,
  lockRecruiting,
  recordStage,
} from '../candidates/candidates.service.js';
import { sendCandidateSms } from '../candidates/candidateSms.service.js';
import {
  claimDueInvitations,
  findOverlappingInterview,
  markInterviewCancelled,
  markInterviewInvited,
  replaceAssignments,
  upsertInterview,
} from './interviews.queries.js';
import {
  getInterview,
  listCandidateInterviews,
  listInterviewers,
  lockScheduledInterview,
  notifyInterviewers,
  recordInterviewChange,
} from './interviews.service.js';

function describeSchedule({ startAt, endAt, place, interviewers }) {
  return {
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    place,
    interviewerNames: interviewers.map(interviewer => interviewer.name),
  };
}

function assertNotEnded({ now }, { endAt }) {
  if (new Date(endAt) <= now) {
    throw new ValidationError('interview_in_past', {}, { field: 'startAt' });
  }
}

async function assertInterviewersAvailable(context, interview) {
  const eligibleIds = (await listInterviewers(context)).map(user => user.id);
  if (!interview.interviewerIds.every(userId => eligibleIds.includes(userId))) {
    throw new ValidationError('interviewer_not_eligible', {}, { field: 'interviewerIds' });
  }
  const overlappingInterview = await findOverlappingInterview(context.db, interview);
  if (overlappingInterview) {
    throw new ConflictError('interview_overlaps', overlappingInterview, { field: 'interviewerIds' });
  }
}

async function storeSchedule(context, { startAt, endAt, inviteAt, ...fields }) {
  const interview = {
    ...fields,
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    inviteAt: inviteAt && new Date(inviteAt),
  };
  await assertInterviewersAvailable(context, interview);
  await upsertInterview(context.db, interview);
  await replaceAssignments(context.db, interview);
  return getInterview(context, interview.id);
}

async function sendInterviewSms(context, { candidateId, startAt, endAt, place }, messageKey) {
  const candidate = await getCandidate(context, candidateId);
  await sendCandidateSms(context, candidate, messageKey, { startAt, endAt, place });
}

/** Sends nothing before the planned time, or after the interview has ended. */
async function sendInvitationIfDue(context, interview, messageKey = 'sms_interview_invitation') {
  const isPlanned = interview.inviteAt > context.now;
  if (!isPlanned && interview.endAt > context.now) {
    await sendInterviewSms(context, interview, messageKey);
    await markInterviewInvited(context.db, interview.id);
  }
}

export async function sendPlannedInvitations(context) {
  await lockRecruiting(context);
  for (const interview of await claimDueInvitations(context.db)) {
    await sendInvitationIfDue(context, interview);
  }
}

export async function scheduleInterview(context, schedule) {
  const candidate = await lockCandidate(context, schedule.candidateId);
  assertCandidateActive(candidate);
  assertNotEnded(context, schedule);
  const interview = await storeSchedule(context, { ...schedule, id: randomUUID() });
  if (candidate.stage === 'applied') {
    await recordStage(context, candidate, 'interview');
  }
  await sendInvitationIfDue(context, interview);
  await notifyInterviewers(context, 'interview_assigned', interview);
  const changes = describeChanges({}, describeSchedule(interview));
  await recordInterviewChange(context, 'interview_scheduled', interview, changes);
  return getInterview(context, interview.id);
}

function assertFeedbackPreserved({ interviewers }, interviewerIds) {
  const removedAuthor = interviewers.find(({ userId, score }) => score && !interviewerIds.includes(userId));
  if (removedAuthor) {
    throw new ConflictError('interviewer_has_feedback', removedAuthor, { field: 'interviewerIds' });
  }
}

async function notifyOfReschedule(context, before, after, isMoved) {
  const addedIds = after.interviewerIds.filter(userId => !before.interviewerIds.includes(userId));
  const unchangedIds = after.interviewerIds.filter(userId => !addedIds.includes(userId));
  const removedIds = before.interviewerIds.filter(userId => !unchangedIds.includes(userId));
  await notifyInterviewers(context, 'interview_assigned', after, addedIds);
  await notifyInterviewers(context, 'interview_rescheduled', after, isMoved ? unchangedIds : []);
  await notifyInterviewers(context, 'interview_cancelled', before, removedIds);
}

/** A candidate who is already invited is told of a new time or place at once, whatever `inviteAt` is. */
export async function rescheduleInterview(context, interviewId, schedule) {
  const before = await lockScheduledInterview(context, interviewId);
  assertCandidateActive(await getCandidate(context, before.candidateId));
  assertNotEnded(context, schedule);
  assertFeedbackPreserved(before, schedule.interviewerIds);
  const interview = await storeSchedule(context, {
    ...schedule,
    id: interviewId,
    candidateId: before.candidateId,
    inviteAt: before.invitedAt ? null : schedule.inviteAt,
  });
  const changes = describeChanges(describeSchedule(before), describeSchedule(interview));
  const isMoved = Boolean(changes.startAt || changes.endAt || changes.place);
  if (!before.invitedAt) {
    await sendInvitationIfDue(context, interview);
  } else if (isMoved) {
    await sendInvitationIfDue(context, interview, 'sms_interview_rescheduled');
  }
  await notifyOfReschedule(context, before, interview, isMoved);
  await recordInterviewChange(context, 'interview_rescheduled', interview, changes);
  return getInterview(context, interviewId);
}

export async function cancelInterview(context, interviewId) {
  const interview = await lockScheduledInterview(context, interviewId);
  await markInterviewCancelled(context.db, interviewId);
  if (interview.invitedAt && interview.endAt > context.now) {
    await sendInterviewSms(context, interview, 'sms_interview_cancelled');
  }
  await notifyInterviewers(context, 'interview_cancelled', interview);
  await recordInterviewChange(context, 'interview_cancelled', interview);
  return getInterview(context, interviewId);
}

/** Keeps an interview that has a score or a result, because it took place ahead of its time. */
export async function cancelUpcomingInterviews(context, candidateId) {
  for (const { id, startAt, cancelledAt, score, result } of await listCandidateInterviews(
    context,
    candidateId,
  )) {
    if (!cancelledAt && startAt > context.now && !score && result === 'pending') {
      await cancelInterview(context, id);
    }
  }
}
