import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { IconAction, NameBadge, PagedList, ScreenLayout, SearchInput } from '../../../components/ui';
import { usePoolMembers } from '../../../services/talentPool.service';
import { joinDetails } from '../../../utils/joinDetails';
import { PoolFilters } from './PoolFilters';

function PoolMemberItem({ member: { id, name, skillTags, referrerName, completedTaskCount } }) {
  const { t } = useTranslation();
  const lines = [
    joinDetails(...skillTags),
    referrerName && t('referrals.referredBy', { name: referrerName }),
  ];
  return (
    <NavigationItem
      leading={<NameBadge name={name} />}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      value={t('referrals.pool.taskCount', { count: completedTaskCount })}
      screen="PoolMember"
      params={{ userId: id }}
    />
  );
}

export function TalentPoolScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const membersQuery = usePoolMembers({ search, ...filters });
  const inviteAction = {
    label: t('referrals.pool.invite'),
    onPress: () => navigation.navigate('PoolInvitation'),
  };
  const toolbar = (
    <>
      <SearchInput placeholder={t('referrals.pool.searchPlaceholder')} onSearch={setSearch} />
      <PoolFilters filters={filters} onChange={setFilters} />
    </>
  );
  return (
    <ScreenLayout
      title={t('menu.talentPool')}
      actions={<IconAction icon="plus" {...inviteAction} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={membersQuery}
        empty={
          <SearchPlaceholder
            isFiltered={Boolean(search || filters.skillTag || filters.referrerUserId)}
            icon="users"
            title={t('referrals.pool.emptyTitle')}
            message={t('referrals.pool.emptyMessage')}
            action={inviteAction}
          />
        }
        renderItem={member => <PoolMemberItem member={member} />}
      />
    </ScreenLayout>
  );
}
