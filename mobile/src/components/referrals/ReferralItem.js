import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { ListItem, StatusIndicator } from '../ui';

const REWARD_COLORS = { pending: 'secondary', earned: 'warning', paid: 'success' };

export function ReferralItem({ referral, showsReferrer = false, onPress }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { name, referrerName, positionTitle, status, hasReward, reward, rewardStatus, rewardDate } = referral;
  const lines = [
    joinDetails(positionTitle, t(`referrals.statuses.${status}`)),
    hasReward &&
      rewardStatus === 'pending' &&
      rewardDate &&
      t('referrals.earnedOn', { date: formatMonthDay(rewardDate) }),
    showsReferrer && t('referrals.referredBy', { name: referrerName }),
  ];
  const rewardProps = hasReward && {
    value: formatYuan(reward),
    status: (
      <StatusIndicator
        color={REWARD_COLORS[rewardStatus]}
        label={t(`referrals.rewardStatuses.${rewardStatus}`)}
      />
    ),
  };
  return (
    <ListItem title={name} subtitle={lines.filter(Boolean).join('\n')} onPress={onPress} {...rewardProps} />
  );
}
