import { isManagerRole } from '@lingban/domain/accounts/roles';
import pg from 'pg';
import { hashField } from '../db/encryption.js';
import { runInTransaction } from '../db/transaction.js';
import { ForbiddenError, NotFoundError, RefusalError } from './errors.js';
import { hasAnyRole } from './roles.js';

function authorizeSession(session, tokenHash, roles) {
  if (!session) {
    throw new RefusalError(401, 'unauthenticated');
  }
  const { companyId, ...user } = session;
  const actor = { tokenHash, isManager: isManagerRole(user.role), ...user };
  if (!hasAnyRole(actor, roles)) {
    throw new ForbiddenError();
  }
  return { companyId, actor };
}

/**
 * Calls `callback(context)` in one transaction if the request's user has one of `roles`. Unless the route is
 * public, the context has `companyId` and `actor`: `{ userId, role, employeeId, isManager, phone, tokenHash }`.
 */
export function runAuthorized(dependencies, request, roles, callback) {
  const requestDependencies = { language: request.language, clientAddress: request.ip, ...dependencies };
  if (roles.includes('public')) {
    return runInTransaction(requestDependencies, callback);
  }
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const tokenHash = hashField(dependencies.config, token) ?? '';
  return runInTransaction(
    requestDependencies,
    (context, session) => callback(Object.assign(context, authorizeSession(session, tokenHash, roles))),
    `SELECT * FROM authenticate_session(${pg.escapeLiteral(tokenHash)})`,
  );
}

/** Admin and HR users may access any employee's records, other users only their own. */
export function assertEmployeeAccess({ actor }, employeeId) {
  if (!actor.isManager && actor.employeeId !== employeeId) {
    throw new NotFoundError();
  }
}
