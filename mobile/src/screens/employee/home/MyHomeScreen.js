import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationsAction } from '../../../components/NotificationsAction';
import { AppText, InlineAlert, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useConsents } from '../../../services/consents.service';
import { useGigOverview } from '../../../services/gigAssignments.service';
import { PayeeProfileAlert } from '../gigs/PayeeProfileAlert';
import { CurrentGigsSection } from './CurrentGigsSection';
import { SelfServiceMenu } from './SelfServiceMenu';
import { TodaySection } from './TodaySection';
import { UnsentEventsSection } from './UnsentEventsSection';

export function MyHomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { company, user, isStaff } = useSession();
  const isPoolMember = useGigOverview().data?.poolStatus === 'active';
  // Caches the consents, so that an offline clock-in does not ask for one again.
  useConsents();
  return (
    <ScreenLayout
      title={t('menu.myHome')}
      actions={<NotificationsAction />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <View className="px-1">
        <AppText variant="display">{user.name ?? t('attendance.home.welcome')}</AppText>
        <AppText color="secondary">{company.name}</AppText>
      </View>
      {user.hasLeft && <InlineAlert message={t('attendance.home.hasLeft')} />}
      {isStaff && <TodaySection />}
      <CurrentGigsSection />
      {isPoolMember && <PayeeProfileAlert />}
      <UnsentEventsSection />
      <SelfServiceMenu />
    </ScreenLayout>
  );
}
