import { REWARD_STATUSES } from '@lingban/domain/referrals/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReferralItem } from '../../../components/referrals/ReferralItem';
import { ReferralList } from '../../../components/referrals/ReferralList';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { ScreenLayout, SearchInput, SegmentedControl } from '../../../components/ui';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

export function ReferralRewardsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState(route.params?.rewardStatus ?? 'all');
  const tabs = [
    { value: 'all', label: t('common.all') },
    ...buildTranslatedOptions(t, 'referrals.rewardStatuses', REWARD_STATUSES),
  ];
  return (
    <ScreenLayout
      title={t('menu.referralRewards')}
      toolbar={
        <>
          <SegmentedControl options={tabs} value={tab} onChange={setTab} />
          <SearchInput onSearch={setSearch} />
        </>
      }
      isScrollable={false}
    >
      <ReferralList
        filters={{ search, rewardStatus: tab === 'all' ? undefined : tab }}
        empty={
          <SearchPlaceholder
            isFiltered={search !== '' || tab !== 'all'}
            icon="gift"
            title={t('referrals.emptyTitle')}
            message={t('referrals.managerEmptyMessage')}
            action={{ label: t('referrals.setReward'), onPress: () => navigation.navigate('Positions') }}
          />
        }
        renderItem={referral => (
          <ReferralItem
            referral={referral}
            showsReferrer
            onPress={() => navigation.navigate('Referral', { referralId: referral.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
