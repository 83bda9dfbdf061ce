import { insertUser, selectUsersByPhoneOrEmployee, updateUserAccess } from './users.queries.js';

/** Returns the ID of the new user. */
export function createUser({ db }, { phone, name = null, role, employeeId = null }) {
  return insertUser(db, { phone, name, role, employeeId });
}

export function findUsers({ db }, { phones = [], employeeIds = [] }) {
  return selectUsersByPhoneOrEmployee(db, phones, employeeIds);
}

export async function setUserAccess({ db }, userId, access) {
  await updateUserAccess(db, userId, access);
}
