// The server enforces these rules. Screens use them to leave out actions that it would refuse.
import { canManageRole, isManagerRole } from '@lingban/domain/accounts/roles';
import { useSession } from '../../../context/SessionContext';
import { useMembers } from '../../../services/members.service';

// Members are sorted by role, so the first page holds the Admin and HR users.
function useManagers() {
  const { data: members = [] } = useMembers();
  return members.filter(member => isManagerRole(member.role));
}

function useCurrentManagers() {
  return useManagers().filter(manager => manager.employeeStatus !== 'left');
}

/** An exit or a rehire changes the linked user's access, which only an Admin does for an Admin or HR user. */
export function useCanChangeEmployment(employeeId) {
  const { user } = useSession();
  const linkedManager = useManagers().find(manager => manager.employeeId === employeeId);
  return canManageRole(user.role, linkedManager?.role);
}

/** Returns `canReviewRecord({ employeeId } | { userId })`. Only a sole manager reviews their own records. */
export function useCanReviewRecord() {
  const { user } = useSession();
  const isSoleManager = useCurrentManagers().every(manager => manager.id === user.id);
  return function canReviewRecord({ employeeId, userId }) {
    const isOwnRecord = employeeId ? employeeId === user.employeeId : userId === user.id;
    return !isOwnRecord || isSoleManager;
  };
}

/** Returns the company's only Admin who is not leaving, or null if there are several. */
export function useSoleAdmin() {
  const admins = useCurrentManagers().filter(
    manager => manager.role === 'admin' && manager.employeeStatus !== 'leaving',
  );
  return admins.length === 1 ? admins[0] : null;
}
