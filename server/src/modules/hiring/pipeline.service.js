// Changes of a candidate that also concern interviews and offers, which depend on the candidates module.
import {
  assertStageReachable,
  getCandidate,
  lockCandidate,
  recordStage,
} from '../candidates/candidates.service.js';
import { sendCandidateSms } from '../candidates/candidateSms.service.js';
import { listCandidateInterviews } from '../interviews/interviews.service.js';
import { cancelUpcomingInterviews } from '../interviews/interviewScheduling.service.js';
import { discardOffer, getOffer, getOnboardingDetails } from '../offers/offers.service.js';
import { findFormerEmployee } from './hiring.queries.js';

/** `formerEmployee` is the record that hiring would continue. */
export async function getCandidateDetail(context, candidateId) {
  return {
    ...(await getCandidate(context, candidateId)),
    interviews: await listCandidateInterviews(context, candidateId),
    offer: await getOffer(context, candidateId),
    onboardingDetails: await getOnboardingDetails(context, candidateId),
    formerEmployee: (await findFormerEmployee(context.db, candidateId)) ?? null,
  };
}

/** Leaving the stage "offer" withdraws the offer, and a rejection cancels the upcoming interviews. */
export async function moveCandidate(context, candidateId, stage) {
  const candidate = await lockCandidate(context, candidateId);
  if (stage === candidate.stage) {
    return getCandidateDetail(context, candidateId);
  }
  assertStageReachable(candidate, stage);
  await discardOffer(context, candidateId);
  if (['sent', 'accepted'].includes(candidate.offerStatus)) {
    await sendCandidateSms(context, candidate, 'sms_offer_withdrawn');
  }
  if (stage === 'rejected') {
    await cancelUpcomingInterviews(context, candidateId);
  }
  await recordStage(context, candidate, stage);
  return getCandidateDetail(context, candidateId);
}
