import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { ListItem, StatusIndicator } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

const STATUS_COLORS = {
  draft: 'warning',
  approved: 'accent',
  disbursing: 'warning',
  paid: 'success',
  failed: 'danger',
  voided: 'secondary',
};

export function RunItem({ run, onPress }) {
  const { t } = useTranslation();
  const { formatMonth, formatMonthDay } = useFormatters();
  const details = [
    run.kind === 'off_cycle' && t('payroll.offCycleThrough', { date: formatMonthDay(run.throughDate) }),
    t('payroll.peopleCount', { count: run.lineCount }),
  ];
  return (
    <ListItem
      title={formatMonth(run.month)}
      subtitle={joinDetails(...details)}
      value={formatYuan(run.transferTotal)}
      status={
        <StatusIndicator label={t(`payroll.statuses.${run.status}`)} color={STATUS_COLORS[run.status]} />
      }
      onPress={onPress}
    />
  );
}
