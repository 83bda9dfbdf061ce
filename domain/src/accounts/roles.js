export const USER_ROLES = ['admin', 'hr', 'interviewer', 'employee', 'leader'];
export const MANAGER_ROLES = ['admin', 'hr'];

export function isManagerRole(role) {
  return MANAGER_ROLES.includes(role);
}
