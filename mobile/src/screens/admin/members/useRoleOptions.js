import { canManageRole, USER_ROLES } from '@lingban/domain/accounts/roles';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';

/** Returns select options for the roles that the signed-in user may grant. */
export function useRoleOptions() {
  const { t } = useTranslation();
  const { user } = useSession();
  return USER_ROLES.filter(role => canManageRole(user.role, role)).map(role => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`members.roleDescriptions.${role}`),
  }));
}
