import { isManagerRole } from '@lingban/domain/accounts/roles';
import pg from 'pg';
import { hashField } from '../db/encryption.js';
import { queryRowInTransaction, runInTransaction } from '../db/transaction.js';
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

function addRequestFields(dependencies, request) {
  return { language: request.language, clientAddress: request.ip, ...dependencies };
}

function hashBearerToken({ config }, request) {
  return hashField(config, request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1]) ?? '';
}

function buildSessionStatement(tokenHash) {
  return `SELECT * FROM authenticate_session(${pg.escapeLiteral(tokenHash)})`;
}

/**
 * Calls `callback(context)` in one transaction if the request's user has one of `roles`. Unless the route is
 * public, the context has `companyId` and `actor`: `{ userId, role, employeeId, isManager, phone, tokenHash }`.
 */
export function runAuthorized(dependencies, request, roles, callback) {
  const requestDependencies = addRequestFields(dependencies, request);
  if (roles.includes('public')) {
    return runInTransaction(requestDependencies, callback);
  }
  const tokenHash = hashBearerToken(dependencies, request);
  return runInTransaction(
    requestDependencies,
    (context, session) => callback(Object.assign(context, authorizeSession(session, tokenHash, roles))),
    buildSessionStatement(tokenHash),
  );
}

/** Checks `roles` as runAuthorized does, and returns a context that has no transaction. */
export async function authorizeRequest(dependencies, request, roles) {
  const context = addRequestFields(dependencies, request);
  if (roles.includes('public')) {
    return context;
  }
  const tokenHash = hashBearerToken(dependencies, request);
  const session = await queryRowInTransaction(dependencies, buildSessionStatement(tokenHash));
  return Object.assign(context, authorizeSession(session, tokenHash, roles));
}

/** Admin and HR users may access any employee's records, other users only their own. */
export function assertEmployeeAccess({ actor }, employeeId) {
  if (!actor.isManager && actor.employeeId !== employeeId) {
    throw new NotFoundError();
  }
}
