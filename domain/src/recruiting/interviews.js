import { MANAGER_ROLES } from '../accounts/roles.js';
import { toBusinessDate, toBusinessTime } from '../dates.js';
import { formatWeekdayDate } from '../formatting.js';

export const INTERVIEWER_ROLES = [...MANAGER_ROLES, 'interviewer'];
export const INTERVIEW_RESULTS = ['pending', 'pass', 'fail'];
export const INTERVIEW_SCORES = [1, 2, 3, 4, 5];

/** Averages the interviewers who have given a score, to one decimal. Returns null if none has. */
export function calculateAverageScore(interviewers) {
  const scores = interviewers.map(interviewer => interviewer.score).filter(Boolean);
  if (scores.length === 0) {
    return null;
  }
  const totalScore = scores.reduce((sum, score) => sum + score);
  return Math.round((totalScore * 10) / scores.length) / 10;
}

/** A candidate signs in on the day of the interview. */
export function isSignInOpen({ startAt, endAt }, today) {
  return toBusinessDate(startAt) <= today && today <= toBusinessDate(endAt);
}

/** Only http and https count, so that a `place` can never become a script link. */
export function isMeetingLink(place) {
  return /^https?:\/\/\S+$/i.test(place);
}

export function formatInterviewHours({ startAt, endAt }) {
  return `${toBusinessTime(startAt)}–${toBusinessTime(endAt)}`;
}

export function formatInterviewTime(interview, language) {
  return `${formatWeekdayDate(toBusinessDate(interview.startAt), language)} ${formatInterviewHours(interview)}`;
}
