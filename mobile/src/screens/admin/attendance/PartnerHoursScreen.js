import { getMonth } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthSelector } from '../../../components/MonthSelector';
import { EmptyPlaceholder, ListItem, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { usePartnerHours } from '../../../services/attendance.service';
import { useToday } from '../../../utils/useToday';
import { MinutesSection, PAID_TIME_FIELDS } from '../../employee/attendance/MinutesSection';
import { useAttendanceExport } from './useAttendanceExport';

export function PartnerHoursScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(route.params.month);
  const query = usePartnerHours(month);
  const { exportAttendance, isExporting } = useAttendanceExport();

  function renderPartners(partners) {
    if (partners.length === 0) {
      return (
        <EmptyPlaceholder
          icon="link"
          title={t('attendance.partners.emptyTitle')}
          message={t('attendance.partners.emptyMessage')}
          action={{ label: t('menu.partners'), onPress: () => navigation.navigate('Partners') }}
        />
      );
    }
    return partners.map(({ partnerId, partnerName, employeeCount, ...totals }) => (
      <MinutesSection
        key={partnerId}
        title={`${partnerName} · ${t('attendance.partners.people', { count: employeeCount })}`}
        record={totals}
        fields={['workedMin', ...PAID_TIME_FIELDS]}
      >
        {totals.workedMin === 0 && <ListItem title={t('attendance.partners.noHours')} color="secondary" />}
        <ListItem
          icon="share"
          color="accent"
          title={t('attendance.partners.export')}
          disabled={isExporting}
          onPress={() =>
            exportAttendance({ month, partnerId }, t('attendance.partners.fileName', { partnerName, month }))
          }
        />
      </MinutesSection>
    ));
  }

  return (
    <ScreenLayout
      title={t('attendance.partners.title')}
      toolbar={<MonthSelector month={month} maxMonth={currentMonth} onChange={setMonth} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>{renderPartners}</QueryBoundary>
    </ScreenLayout>
  );
}
