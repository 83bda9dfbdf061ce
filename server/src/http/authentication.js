import { isManagerRole } from '@lingban/domain/accounts/roles';
import sql from 'sql-template-tag';
import { hashField } from '../db/encryption.js';
import { ForbiddenError, NotFoundError, RefusalError } from './errors.js';
import { hasAnyRole } from './roles.js';

/** Returns `context` with `companyId` and `actor`: `{ userId, role, employeeId, isManager, phone, tokenHash }`. */
export async function authorizeRequest(context, request, roles) {
  if (roles.includes('public')) {
    return context;
  }
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const tokenHash = hashField(context.config, token);
  const session = await context.db.prepared.queryRow(sql`SELECT * FROM authenticate_session(${tokenHash})`);
  if (!session) {
    throw new RefusalError(401, 'unauthenticated');
  }
  const { companyId, ...user } = session;
  const actor = { ...user, tokenHash, isManager: isManagerRole(user.role) };
  if (!hasAnyRole(actor, roles)) {
    throw new ForbiddenError();
  }
  return { ...context, companyId, actor };
}

/** Admin and HR users may access any employee's records, other users only their own. */
export function assertEmployeeAccess({ actor }, employeeId) {
  if (!actor.isManager && actor.employeeId !== employeeId) {
    throw new NotFoundError();
  }
}
