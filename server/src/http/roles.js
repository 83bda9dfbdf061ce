// A route's `roles` lists user roles and these additional ones:
//   public   no token is needed
//   account  any valid token, with or without a company
//   staff    a user of any role who is linked to an employee who has not left
//   former   a user whose employee has left; it replaces the user's role
import { MANAGER_ROLES, USER_ROLES } from '@lingban/domain/accounts/roles';

export const PUBLIC = ['public'];
export const ANY_ACCOUNT = ['account'];
export const ADMINS = ['admin'];
export const MANAGERS = MANAGER_ROLES;
export const STAFF = ['staff'];
export const STAFF_AND_FORMER = ['staff', 'former'];
export const CURRENT_USERS = USER_ROLES;
export const ALL_USERS = [...USER_ROLES, 'former'];

export function hasAnyRole(actor, roles) {
  const isStaff = Boolean(actor.employeeId) && actor.role !== 'former';
  return roles.includes('account') || roles.includes(actor.role) || (isStaff && roles.includes('staff'));
}
