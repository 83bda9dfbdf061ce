import { useTranslation } from 'react-i18next';
import { StatusIndicator } from '../ui';

const STATUS_COLORS = {
  open: 'accent',
  assigned: 'accent',
  in_progress: 'accent',
  in_payroll: 'accent',
  submitted: 'warning',
  pending: 'warning',
  accepted: 'success',
  paid: 'success',
  pass: 'success',
  rejected: 'danger',
  failed: 'danger',
  fail: 'danger',
};

/** `kind` is task, assignment, inspection or fee. */
export function GigStatus({ kind, status }) {
  const { t } = useTranslation();
  return <StatusIndicator color={STATUS_COLORS[status]} label={t(`gigs.statuses.${kind}.${status}`)} />;
}
