import { formatYuan } from '@lingban/domain/money';
import { REWARD_STATUSES } from '@lingban/domain/referrals/schemas';
import { useTranslation } from 'react-i18next';
import { useReferrals, useRewardTotals } from '../../services/referrals.service';
import { ListItem, ListSection, PagedList } from '../ui';

function RewardTotals({ totals }) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('referrals.rewardTotals')}>
      {REWARD_STATUSES.map(status => (
        <ListItem
          key={status}
          title={t(`referrals.rewardStatuses.${status}`)}
          value={formatYuan(totals[status])}
        />
      ))}
    </ListSection>
  );
}

/** Shows `children` and the reward totals above the referrals of `filters`. Other props go to PagedList. */
export function ReferralList({ filters, children, ...listProps }) {
  const referralsQuery = useReferrals(filters);
  const { data: totals, refetch: refetchTotals } = useRewardTotals({
    referrerUserId: filters.referrerUserId,
  });
  const refetchReferrals = options => Promise.all([refetchTotals(options), referralsQuery.refetch(options)]);
  return (
    <PagedList
      query={{ ...referralsQuery, refetch: refetchReferrals }}
      header={
        <>
          {children}
          {totals && <RewardTotals totals={totals} />}
        </>
      }
      {...listProps}
    />
  );
}
