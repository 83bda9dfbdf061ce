import { useTranslation } from 'react-i18next';
import { JoiningLinkPanel } from '../../../components/referrals/JoiningLinkPanel';
import { ReferralItem } from '../../../components/referrals/ReferralItem';
import { ReferralList } from '../../../components/referrals/ReferralList';
import { EmptyPlaceholder, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useReferralLink } from '../../../services/referrals.service';

export function MyReferralsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const linkQuery = useReferralLink();
  return (
    <ScreenLayout title={t('referrals.title')} isScrollable={false}>
      <ReferralList
        filters={{ referrerUserId: user.id }}
        empty={
          <EmptyPlaceholder
            icon="gift"
            title={t('referrals.emptyTitle')}
            message={t('referrals.rewardRule')}
          />
        }
        renderItem={referral => <ReferralItem referral={referral} />}
      >
        <JoiningLinkPanel linkQuery={linkQuery} caption={t('referrals.codeCaption')} />
      </ReferralList>
    </ScreenLayout>
  );
}
