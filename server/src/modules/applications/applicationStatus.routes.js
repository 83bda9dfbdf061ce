// The pages that a candidate opens with an SMS code.
import {
  candidateCodeRequestSchema,
  candidateNoteSchema,
  candidateVerificationSchema,
  offerResponseSchema,
  onboardingDetailsSchema,
} from '@lingban/domain/recruiting/applicationSchemas';
import { idSchema } from '@lingban/domain/validation/fields';
import { RefusalError } from '../../http/errors.js';
import { renderRefusalPage } from '../../http/pages/renderPage.js';
import { RawResponse, respondWithRedirect } from '../../http/responses.js';
import { lockRecruiting } from '../candidates/candidates.service.js';
import {
  createCandidateSession,
  endCandidateSession,
  findSessionCandidate,
  sendCandidateCode,
} from '../candidates/candidateSessions.service.js';
import { enterDetails } from '../hiring/candidateDetails.service.js';
import { saveCandidateNote, signInForInterview } from '../interviews/interviewAttendance.service.js';
import { respondToOffer } from '../offers/offers.service.js';
import { getStatusPath, renderCodeForm, renderPhoneForm, renderStatusPage } from './applicationPages.js';
import { bindPosition, codeParamsSchema, PAGE_ROUTE } from './pageRoute.js';

// A cookie and not a URL parameter, because candidates forward the page to friends.
const SESSION_COOKIE = 'candidate_session';

const interviewParamsSchema = codeParamsSchema.extend({ interviewId: idSchema });

function buildStatusUrl({ language }, position) {
  return `${getStatusPath(position)}?lang=${language}`;
}

async function showStatus(context, position, { params, cookies, body, refusal }) {
  const candidate = await findSessionCandidate(context, position.id, cookies[SESSION_COOKIE]);
  return candidate
    ? renderStatusPage(context, position, candidate, { body, refusal, interviewId: params.interviewId })
    : renderPhoneForm(context, position, { refusal, hasSessionEnded: Boolean(refusal) });
}

async function handleCodeRequest(context, position, { body }) {
  await sendCandidateCode(context, position.id, body.phone);
  return renderCodeForm(context, position, { body });
}

async function handleVerification(context, position, { body }) {
  const token = await createCandidateSession(context, position.id, body);
  const cookieOptions = {
    path: position.applicationPath,
    httpOnly: true,
    sameSite: 'lax',
    secure: position.applicationUrl.startsWith('https:'),
  };
  return new RawResponse(response =>
    response.cookie(SESSION_COOKIE, token, cookieOptions).redirect(303, buildStatusUrl(context, position)),
  );
}

/** Returns a route handler that calls `runAction(context, candidate, request)`, then shows the status page. */
function bindCandidate(runAction) {
  return bindPosition(async (context, position, request) => {
    await lockRecruiting(context);
    const candidate = await findSessionCandidate(context, position.id, request.cookies[SESSION_COOKIE]);
    if (!candidate) {
      throw new RefusalError(401, 'candidate_session_ended');
    }
    await runAction(context, candidate, request);
    return respondWithRedirect(buildStatusUrl(context, position));
  });
}

const ACTION_ROUTE = { ...PAGE_ROUTE, method: 'post', renderRefusal: bindPosition(showStatus) };

export const routes = [
  {
    ...PAGE_ROUTE,
    method: 'get',
    path: '/apply/:code/status',
    summary: "A candidate's interviews and offer, or the form that requests an SMS code",
    requestsPerHour: 1000,
    handler: bindPosition(showStatus),
    renderRefusal: renderRefusalPage,
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/apply/:code/code',
    summary: 'Send an SMS code, whether or not the phone has applied',
    requestsPerHour: 100,
    body: candidateCodeRequestSchema,
    handler: bindPosition(handleCodeRequest),
    renderRefusal: bindPosition(renderPhoneForm),
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/apply/:code/verify',
    summary: 'Exchange the SMS code for a session cookie',
    body: candidateVerificationSchema,
    handler: bindPosition(handleVerification),
    renderRefusal: bindPosition(renderCodeForm),
  },
  {
    ...ACTION_ROUTE,
    path: '/apply/:code/interviews/:interviewId/sign-in',
    summary: 'Sign in on the day of an interview',
    params: interviewParamsSchema,
    handler: bindCandidate((context, { id }, { params }) =>
      signInForInterview(context, id, params.interviewId),
    ),
  },
  {
    ...ACTION_ROUTE,
    path: '/apply/:code/interviews/:interviewId/note',
    summary: "Save the candidate's own note on an interview",
    params: interviewParamsSchema,
    body: candidateNoteSchema,
    handler: bindCandidate((context, { id }, { params, body }) =>
      saveCandidateNote(context, id, params.interviewId, body.note),
    ),
  },
  {
    ...ACTION_ROUTE,
    path: '/apply/:code/offer',
    summary: 'Accept or decline the offer',
    body: offerResponseSchema,
    handler: bindCandidate((context, candidate, { body }) => respondToOffer(context, candidate, body)),
  },
  {
    ...ACTION_ROUTE,
    path: '/apply/:code/details',
    summary: 'Enter the ID number, bank account and emergency contact',
    body: onboardingDetailsSchema,
    handler: bindCandidate((context, candidate, { body }) => enterDetails(context, candidate, body)),
  },
  {
    ...ACTION_ROUTE,
    path: '/apply/:code/sign-out',
    summary: "End the candidate's session",
    handler: bindCandidate((context, { id }) => endCandidateSession(context, id)),
  },
];
