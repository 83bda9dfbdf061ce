import { INTERVIEWER_ROLES } from '@lingban/domain/recruiting/interviews';
import { listInterviews } from '../../interviews/interviews.service.js';

const MAX_LISTED_INTERVIEWS = 30;

async function loadTodaysInterviews(context) {
  const { today } = context;
  const { items } = await listInterviews(context, { from: today, to: today, limit: MAX_LISTED_INTERVIEWS });
  return items.map(({ id, candidateName, positionTitle, startAt, endAt }) => ({
    id,
    candidateName,
    positionTitle,
    startAt,
    endAt,
  }));
}

export const interviewsWidget = {
  roles: INTERVIEWER_ROLES,
  isVisibleByDefault: true,
  loadData: loadTodaysInterviews,
};
