export const USER_ROLES = ['admin', 'hr', 'interviewer', 'employee', 'leader'];
export const MANAGER_ROLES = ['admin', 'hr'];

export function isManagerRole(role) {
  return MANAGER_ROLES.includes(role);
}

/** Whether a manager with `managerRole` may grant `role`, or change a user or invitation that has it. */
export function canManageRole(managerRole, role) {
  return managerRole === 'admin' || !isManagerRole(role);
}
