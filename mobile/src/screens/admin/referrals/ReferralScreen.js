import { formatYuan } from '@lingban/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GigStatus } from '../../../components/gigs';
import { NavigationItem } from '../../../components/NavigationItem';
import { QueryScreen } from '../../../components/QueryScreen';
import { ReferralItem } from '../../../components/referrals/ReferralItem';
import { ActionButton, InlineAlert, ListItem, ListSection, ScreenLayout } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useFormatters } from '../../../i18n/useFormatters';
import { useApproveReward, useReferral } from '../../../services/referrals.service';
import { useCanReviewRecord } from '../members/managerPermissions';

function ReferralDetails({ referral, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateTime } = useFormatters();
  const { id, referrerName, createdAt, candidateId, hasReward, reward, rewardDate, rewardStatus, feeStatus } =
    referral;
  const approval = useConfirmedAction(
    useApproveReward(id),
    {
      title: t('referrals.approveTitle', { amount: formatYuan(reward), name: referrerName }),
      message: t('referrals.approveMessage'),
      confirmLabel: t('common.confirm'),
    },
    () => navigation.navigate('FeePayment', { batchId: id }),
  );
  const canReviewRecord = useCanReviewRecord();
  const approvalAction = canReviewRecord({ userId: referral.referrerUserId }) ? (
    <ActionButton label={t('referrals.approve')} {...approval} />
  ) : (
    <InlineAlert message={t('members.ownRecord')} />
  );
  return (
    <ScreenLayout
      title={t('referrals.detailTitle')}
      onRefresh={onRefresh}
      footer={rewardStatus === 'earned' && !feeStatus && approvalAction}
    >
      <ListSection note={t('referrals.rewardRule')}>
        <ReferralItem referral={referral} />
        <ListItem title={t('referrals.referrer')} value={referrerName} />
        <ListItem title={t('referrals.referredAt')} value={formatDateTime(createdAt)} />
        {hasReward && rewardDate && (
          <ListItem title={t('referrals.rewardDate')} value={formatDate(rewardDate)} />
        )}
      </ListSection>
      <ListSection>
        {candidateId && (
          <NavigationItem
            icon="briefcase"
            title={t('referrals.application')}
            screen="Candidate"
            params={{ candidateId }}
          />
        )}
        {feeStatus && (
          <NavigationItem
            icon="send"
            title={t('gigs.fees.paymentTitle')}
            status={<GigStatus kind="fee" status={feeStatus} />}
            screen="FeePayment"
            params={{ batchId: id }}
          />
        )}
      </ListSection>
    </ScreenLayout>
  );
}

export function ReferralScreen({ route }) {
  const { t } = useTranslation();
  const referralQuery = useReferral(route.params.referralId);
  return (
    <QueryScreen title={t('referrals.detailTitle')} query={referralQuery}>
      {referral => <ReferralDetails referral={referral} onRefresh={referralQuery.refetch} />}
    </QueryScreen>
  );
}
