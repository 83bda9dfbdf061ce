import { canManageRole } from '@lingban/domain/accounts/roles';
import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { InlineAlert, ListItem, ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useMember } from '../../../services/members.service';
import { MemberActions } from './MemberActions';

function MemberDetails({ member }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { user } = useSession();
  return (
    <>
      {member.employeeStatus === 'left' && <InlineAlert message={t('members.member.hasLeft')} />}
      <ListSection>
        <ListItem
          title={t('members.role')}
          subtitle={t(`members.roleDescriptions.${member.role}`)}
          value={t(`common.roles.${member.role}`)}
        />
        <ListItem title={t('members.signInPhone')} value={member.phone} />
        <ListItem title={t('members.member.joined')} value={formatDate(toBusinessDate(member.createdAt))} />
        {member.employeeId ? (
          <NavigationItem
            title={t('members.employeeRecord')}
            value={member.name}
            screen="EmployeeProfile"
            params={{ employeeId: member.employeeId }}
          />
        ) : (
          <ListItem title={t('members.employeeRecord')} value={t('members.member.notLinked')} />
        )}
      </ListSection>
      {canManageRole(user.role, member.role) ? (
        <MemberActions member={member} />
      ) : (
        <InlineAlert message={t('members.adminOnly')} />
      )}
    </>
  );
}

export function MemberScreen({ route }) {
  const { t } = useTranslation();
  const memberQuery = useMember(route.params.userId);
  return (
    <ScreenLayout title={memberQuery.data?.name ?? t('members.member.title')} onRefresh={memberQuery.refetch}>
      <QueryBoundary query={memberQuery}>{member => <MemberDetails member={member} />}</QueryBoundary>
    </ScreenLayout>
  );
}
