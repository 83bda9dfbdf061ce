import { useTranslation } from 'react-i18next';
import { ListSection, MetricPanel } from '../../../components/ui';
import { useAnnualLeave } from '../../../services/leave.service';

const BALANCE_FIELDS = ['entitlementDays', 'takenDays', 'pendingDays', 'remainingDays'];

export function AnnualLeaveSection({ employeeId, year }) {
  const { t } = useTranslation();
  const { data: balance } = useAnnualLeave(employeeId, year);
  const metrics = BALANCE_FIELDS.map(field => ({
    label: t(`approvals.annualLeave.${field}`),
    value: balance?.[field] ?? '–',
  }));
  return (
    <ListSection title={t('approvals.annualLeave.title', { year })}>
      <MetricPanel metrics={metrics} />
    </ListSection>
  );
}
