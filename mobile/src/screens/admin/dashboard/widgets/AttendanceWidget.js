import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListSection, MetricPanel } from '../../../../components/ui';

export function AttendanceWidget({ title, data: counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function buildMetric(countName, status, alertColor) {
    const value = counts[countName];
    return {
      label: t(`dashboard.attendance.${countName}`),
      value,
      color: value > 0 ? alertColor : undefined,
      onPress: () => navigation.navigate('DailyAttendance', { status }),
    };
  }

  return (
    <ListSection title={title}>
      <MetricPanel
        metrics={[
          buildMetric('presentCount', 'present'),
          buildMetric('lateCount', 'late', 'warning'),
          buildMetric('absentCount', 'absent', 'danger'),
        ]}
      />
      <MetricPanel
        metrics={[
          buildMetric('expectedCount'),
          buildMetric('notClockedInCount', 'not_clocked_in'),
          buildMetric('leaveCount', 'leave'),
        ]}
      />
    </ListSection>
  );
}
