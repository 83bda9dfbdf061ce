import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import {
  FilterChip,
  IconAction,
  NameBadge,
  PagedList,
  ScreenLayout,
  SearchInput,
} from '../../../components/ui';
import { usePoolFilters, usePoolMembers } from '../../../services/talentPool.service';
import { joinDetails } from '../../../utils/joinDetails';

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
  const [skillTag, setSkillTag] = useState();
  const [referrerUserId, setReferrerUserId] = useState();
  const membersQuery = usePoolMembers({ search, skillTag, referrerUserId });
  const { skillTags = [], referrers = [] } = usePoolFilters().data ?? {};
  const inviteAction = {
    label: t('referrals.pool.invite'),
    onPress: () => navigation.navigate('PoolInvitation'),
  };
  const toolbar = (
    <>
      <SearchInput placeholder={t('referrals.pool.searchPlaceholder')} onSearch={setSearch} />
      <View className="flex-row gap-2">
        <FilterChip
          label={t('referrals.pool.skills')}
          options={skillTags.map(({ tag }) => ({ value: tag, label: tag }))}
          value={skillTag}
          onChange={setSkillTag}
        />
        <FilterChip
          label={t('referrals.pool.leader')}
          options={referrers.map(({ id, name }) => ({ value: id, label: name }))}
          value={referrerUserId}
          onChange={setReferrerUserId}
        />
      </View>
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
            isFiltered={Boolean(search || skillTag || referrerUserId)}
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
