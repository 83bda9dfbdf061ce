// In each `state`, `body` is a refused form's input as sent and `refusal` is the result of buildRefusal.
import { toBusinessTime } from '@lingban/domain/dates';
import { formatCity } from '@lingban/domain/employees/cities';
import { ID_TYPES } from '@lingban/domain/employees/workerTypes';
import { formatDate } from '@lingban/domain/formatting';
import { formatInterviewTime, isMeetingLink, isSignInOpen } from '@lingban/domain/recruiting/interviews';
import { renderPage } from '../../http/pages/renderPage.js';
import { getCompany } from '../companies/companies.service.js';
import { canEnterDetails } from '../hiring/candidateDetails.service.js';
import { listOwnInterviews } from '../interviews/interviewAttendance.service.js';
import { getOffer, getOnboardingDetails } from '../offers/offers.service.js';

export function getStatusPath(position) {
  return `${position.applicationPath}/status`;
}

// A repeated or nested form field arrives as an array or an object.
export function pickTextValues(body) {
  return Object.fromEntries(Object.entries(body).filter(([, value]) => typeof value === 'string'));
}

async function renderPositionPage(context, position, templateName, { body = {}, refusal, ...data }) {
  const { name: companyName } = await getCompany(context);
  return renderPage(
    context,
    `modules/applications/pages/${templateName}.eta`,
    {
      pagePath: getStatusPath(position),
      title: position.title,
      position,
      companyName,
      refusal,
      values: pickTextValues(body),
      errors: refusal?.fields ?? {},
      buildUrl: suffix => `${position.applicationPath}${suffix}?lang=${context.language}`,
      ...data,
    },
    refusal?.status,
  );
}

/** The form posts to `formPath`, which a page other than the position's own sets to its path. */
export function renderApplicationForm(
  context,
  position,
  { formPath = position.applicationPath, ...state } = {},
) {
  return renderPositionPage(context, position, 'application', { ...state, pagePath: formPath });
}

export function renderApplicationReceipt(context, position, { formPath = position.applicationPath } = {}) {
  return renderPositionPage(context, position, 'receipt', { pagePath: formPath });
}

export function renderPhoneForm(context, position, state = {}) {
  return renderPositionPage(context, position, 'phone', state);
}

export function renderCodeForm(context, position, state) {
  return renderPositionPage(context, position, 'code', state);
}

function describeInterview({ language, now, today }, interview) {
  return {
    ...interview,
    timeText: formatInterviewTime(interview, language),
    signInTime: interview.signedInAt && toBusinessTime(interview.signedInAt),
    isMeetingLink: isMeetingLink(interview.place),
    isSignInOpen: isSignInOpen(interview, today),
    isUpcoming: interview.startAt > now,
  };
}

function describeOffer({ language }, offer) {
  return {
    ...offer,
    hireDateText: formatDate(offer.hireDate, language),
    cityText: formatCity(offer.taxCity, language),
  };
}

/** `state.interviewId` names the interview whose note was refused. */
export async function renderStatusPage(context, position, candidate, state = {}) {
  const interviews = await listOwnInterviews(context, candidate.id);
  const offer = await getOffer(context, candidate.id);
  const details = await getOnboardingDetails(context, candidate.id);
  // Stored numbers are shown masked only, so a correction enters them again.
  const storedValues = { ...details?.fields, name: candidate.name, idNumber: '', bankAccount: '' };
  return renderPositionPage(context, position, 'status', {
    ...state,
    body: { ...storedValues, ...state.body },
    candidate,
    interviews: interviews.map(interview => describeInterview(context, interview)),
    offer: offer && describeOffer(context, offer),
    details,
    canEnterDetails: await canEnterDetails(context, candidate),
    idTypes: ID_TYPES,
  });
}
