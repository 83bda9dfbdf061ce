import { useTranslation } from 'react-i18next';
import { AppText, EmptyPlaceholder, PagedList, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useServiceFees } from '../../../services/serviceFees.service';
import { OwnFeeItem } from './OwnFeeItem';
import { PayeeProfileAlert } from './PayeeProfileAlert';

export function MyFeesScreen() {
  const { t } = useTranslation();
  const feesQuery = useServiceFees({ userId: useSession().user.id });
  const header = feesQuery.data?.some(fee => fee.method === 'individual') && (
    <>
      <PayeeProfileAlert />
      <AppText variant="footnote" color="secondary" className="px-1">
        {t('gigs.fees.taxNote')}
      </AppText>
    </>
  );
  return (
    <ScreenLayout title={t('gigs.fees.listTitle')} isScrollable={false}>
      <PagedList
        query={feesQuery}
        header={header}
        empty={
          <EmptyPlaceholder
            icon="credit-card"
            title={t('gigs.worker.noFees')}
            message={t('gigs.fees.emptyMessage')}
          />
        }
        renderItem={fee => <OwnFeeItem fee={fee} />}
      />
    </ScreenLayout>
  );
}
