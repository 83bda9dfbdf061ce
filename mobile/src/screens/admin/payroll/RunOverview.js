import { formatYuan, sumAmounts } from '@lingban/domain/money';
import { REVIEW_FLAGS } from '@lingban/domain/payroll/lineReview';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { DisbursementPanel } from '../../../components/payments';
import { ListItem, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useRetryPayLine } from '../../../services/payrollRuns.service';
import { RunAlerts } from './RunAlerts';
import { RunBlockers } from './RunBlockers';
import { RunItem } from './RunItem';

const TOTAL_FIELDS = ['gross', 'siEmployee', 'hfEmployee', 'tax', 'net', 'transfer', 'employerCost'];

function RunChanges({ run: { id, kind, flagCounts, grossTotal, previousGrossTotal } }) {
  const { t } = useTranslation();
  const flags = REVIEW_FLAGS.filter(flag => flagCounts[flag]);
  const grossChange =
    kind === 'regular' && previousGrossTotal && sumAmounts([grossTotal]).minus(previousGrossTotal);
  return (
    <ListSection title={t('payroll.changes.title')}>
      {grossChange && (
        <ListItem
          title={t('payroll.fields.gross')}
          subtitle={t('payroll.changes.lastMonth', { amount: formatYuan(previousGrossTotal) })}
          value={`${grossChange.gt(0) ? '+' : ''}${formatYuan(grossChange)}`}
        />
      )}
      {flags.map(flag => (
        <NavigationItem
          key={flag}
          title={t(`payroll.flags.${flag}`)}
          value={flagCounts[flag]}
          screen="PayLines"
          params={{ runId: id, flag }}
        />
      ))}
      {flags.length === 0 && <ListItem icon="check" title={t('payroll.changes.none')} />}
    </ListSection>
  );
}

export function RunOverview({ run }) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const retryPayLine = useRetryPayLine();
  return (
    <>
      <ListSection>
        <RunItem run={run} />
      </ListSection>
      <RunAlerts run={run} />
      {!['draft', 'voided'].includes(run.status) && run.payeeCount > 0 && (
        <DisbursementPanel batchId={run.id} onRetry={retryPayLine} />
      )}
      {run.blockers.length > 0 && <RunBlockers run={run} />}
      <RunChanges run={run} />
      <ListSection
        title={t('payroll.totals')}
        note={run.transferTotal !== run.netTotal && t('payroll.transferNote')}
      >
        {TOTAL_FIELDS.map(field => (
          <ListItem
            key={field}
            title={t(`payroll.fields.${field}`)}
            value={formatYuan(run[`${field}Total`])}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListItem
          title={t('payroll.fields.payDate')}
          subtitle={t('payroll.taxedIn', { month: formatMonth(run.taxMonth) })}
          value={formatDate(run.payDate)}
        />
        {run.excludedCount > 0 && (
          <NavigationItem
            title={t('payroll.excluded.title')}
            value={run.excludedCount}
            screen="ExcludedEmployees"
            params={{ runId: run.id, month: run.month }}
          />
        )}
      </ListSection>
    </>
  );
}
