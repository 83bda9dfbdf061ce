import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';

/** The data is `[{ id, candidateName, positionTitle, startAt, endAt }]`. No module stores interviews yet. */
export const interviewsWidget = {
  roles: [...MANAGER_ROLES, 'interviewer'],
  isVisibleByDefault: true,
  loadData: () => [],
};
