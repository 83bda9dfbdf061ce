import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../../components/NavigationItem';
import { ListSection, MetricPanel } from '../../../../components/ui';
import { useFormatters } from '../../../../i18n/useFormatters';

export function StaffChangesWidget({ title, data: { joiners, leavers } }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();

  function renderChanges({ records }, textKey) {
    return records.map(({ id, employeeId, name, date }) => (
      <NavigationItem
        key={id}
        title={name}
        value={t(textKey, { date: formatMonthDay(date) })}
        screen="EmployeeProfile"
        params={{ employeeId, tab: 'job' }}
      />
    ));
  }

  const metrics = [
    { label: t('dashboard.staffChanges.joiners'), value: joiners.count },
    { label: t('dashboard.staffChanges.leavers'), value: leavers.count },
  ];
  return (
    <ListSection title={title}>
      <MetricPanel metrics={metrics} />
      {renderChanges(joiners, 'dashboard.staffChanges.firstDay')}
      {renderChanges(leavers, 'dashboard.staffChanges.lastDay')}
    </ListSection>
  );
}
