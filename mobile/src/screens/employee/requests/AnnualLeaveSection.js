import { useTranslation } from 'react-i18next';
import { ListSection, MetricPanel } from '../../../components/ui';

const BALANCE_FIELDS = ['entitlementDays', 'takenDays', 'pendingDays', 'remainingDays'];

export function AnnualLeaveSection({ balance, year }) {
  const { t } = useTranslation();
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
