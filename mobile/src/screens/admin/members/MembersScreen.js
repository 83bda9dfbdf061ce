import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import {
  EmptyPlaceholder,
  IconAction,
  MenuSheet,
  NameBadge,
  PagedList,
  ScreenLayout,
  SearchInput,
  SegmentedControl,
  StatusIndicator,
} from '../../../components/ui';
import { useInvitations } from '../../../services/invitations.service';
import { useMembers } from '../../../services/members.service';
import { joinDetails } from '../../../utils/joinDetails';

function PersonItem({ person, ...itemProps }) {
  const { t } = useTranslation();
  const roleName = t(`common.roles.${person.role}`);
  return (
    <NavigationItem
      leading={<NameBadge name={person.name ?? roleName} />}
      title={person.name ?? person.phone}
      subtitle={joinDetails(roleName, person.name && person.phone)}
      {...itemProps}
    />
  );
}

function MemberList({ search }) {
  const { t } = useTranslation();
  const membersQuery = useMembers({ search });
  return (
    <PagedList
      query={membersQuery}
      empty={<EmptyPlaceholder icon="search" title={t('common.noResults')} />}
      renderItem={member => (
        <PersonItem
          person={member}
          status={
            member.employeeStatus === 'left' && <StatusIndicator label={t('common.employeeStatuses.left')} />
          }
          screen="Member"
          params={{ userId: member.id }}
        />
      )}
    />
  );
}

function InvitationList({ search, onInvite }) {
  const { t } = useTranslation();
  const invitationsQuery = useInvitations({ search });
  const empty = (
    <SearchPlaceholder
      isFiltered={Boolean(search)}
      icon="mail"
      title={t('members.noInvitations')}
      message={t('members.noInvitationsMessage')}
      action={{ label: t('members.invite'), onPress: onInvite }}
    />
  );
  return (
    <PagedList
      query={invitationsQuery}
      empty={empty}
      renderItem={invitation => (
        <PersonItem
          person={invitation}
          status={
            invitation.isExpired && (
              <StatusIndicator label={t('members.invitation.expired')} color="warning" />
            )
          }
          screen="Invitation"
          params={{ invitationId: invitation.id }}
        />
      )}
    />
  );
}

export function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('members');
  const [search, setSearch] = useState('');
  const [isMenuOpen, setMenuOpen] = useState(false);

  const tabs = [
    { value: 'members', label: t('members.members') },
    { value: 'invitations', label: t('members.invitations') },
  ];
  const inviteActions = [
    {
      icon: 'user-plus',
      label: t('members.invitePerson'),
      onPress: () => navigation.navigate('InvitationForm'),
    },
    {
      icon: 'users',
      label: t('members.inviteDepartment'),
      onPress: () => navigation.navigate('DepartmentInvitation'),
    },
  ];
  return (
    <ScreenLayout
      title={t('menu.members')}
      isScrollable={false}
      actions={<IconAction icon="plus" label={t('members.invite')} onPress={() => setMenuOpen(true)} />}
      toolbar={
        <>
          <SegmentedControl options={tabs} value={tab} onChange={setTab} />
          <SearchInput placeholder={t('members.searchPlaceholder')} onSearch={setSearch} />
        </>
      }
    >
      {tab === 'members' ? (
        <MemberList search={search} />
      ) : (
        <InvitationList search={search} onInvite={() => setMenuOpen(true)} />
      )}
      {isMenuOpen && (
        <MenuSheet title={t('members.invite')} actions={inviteActions} onClose={() => setMenuOpen(false)} />
      )}
    </ScreenLayout>
  );
}
