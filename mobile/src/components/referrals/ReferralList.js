import { formatYuan } from '@lingban/domain/money';
import { REWARD_STATUSES } from '@lingban/domain/referrals/schemas';
import { useTranslation } from 'react-i18next';
import { useReferrals, useRewardTotals } from '../../services/referrals.service';
import { MetricPanel, PagedList } from '../ui';

/** Shows `children` and the reward totals above the referrals of `filters`. Other props go to PagedList. */
export function ReferralList({ filters, children, ...listProps }) {
  const { t } = useTranslation();
  const referralsQuery = useReferrals(filters);
  const { data: totals, refetch: refetchTotals } = useRewardTotals({
    referrerUserId: filters.referrerUserId,
  });
  const refetchReferrals = options => Promise.all([refetchTotals(options), referralsQuery.refetch(options)]);
  const buildMetric = status => ({
    label: t(`referrals.rewardStatuses.${status}`),
    value: formatYuan(totals[status]),
  });
  return (
    <PagedList
      query={{ ...referralsQuery, refetch: refetchReferrals }}
      header={
        <>
          {children}
          {totals && <MetricPanel metrics={REWARD_STATUSES.map(buildMetric)} />}
        </>
      }
      {...listProps}
    />
  );
}
