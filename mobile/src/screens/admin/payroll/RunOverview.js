import { getYear } from '@lingban/domain/dates';
import { formatYuan, sumAmounts } from '@lingban/domain/money';
import { REVIEW_FLAGS } from '@lingban/domain/payroll/lineReview';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { DisbursementPanel } from '../../../components/payments';
import { InlineAlert, ListItem, ListSection } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useRetryPayLine } from '../../../services/payrollRuns.service';
import { useToday } from '../../../utils/useToday';
import { RunBlockers } from './RunBlockers';
import { RunItem } from './RunItem';
import { VoidRunSheet } from './VoidRunSheet';

const TOTAL_FIELDS = ['gross', 'siEmployee', 'hfEmployee', 'tax', 'net', 'transfer', 'employerCost'];

function TaxYearAlert({ run }) {
  const { t } = useTranslation();
  const isAdmin = useSession().user.role === 'admin';
  const [isVoiding, setVoiding] = useState(false);
  return (
    <>
      <InlineAlert
        color="warning"
        message={t('payroll.taxYearChanged', { year: getYear(run.payDate) })}
        action={isAdmin && { label: t('payroll.void.action'), onPress: () => setVoiding(true) }}
      />
      {isVoiding && <VoidRunSheet run={run} onClose={() => setVoiding(false)} />}
    </>
  );
}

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
  const navigation = useNavigation();
  const { formatDate, formatMonth } = useFormatters();
  const today = useToday();
  const retryPayLine = useRetryPayLine();
  const isDraft = run.status === 'draft';
  return (
    <>
      <ListSection>
        <RunItem run={run} />
      </ListSection>
      {run.voidReason && (
        <InlineAlert color="warning" title={t('payroll.statuses.voided')} message={run.voidReason} />
      )}
      {run.status === 'approved' && getYear(run.payDate) !== getYear(today) && <TaxYearAlert run={run} />}
      {!isDraft && run.status !== 'voided' && run.payeeCount > 0 && (
        <DisbursementPanel batchId={run.id} onRetry={retryPayLine} />
      )}
      {run.blockers.length > 0 && <RunBlockers run={run} />}
      <RunChanges run={run} />
      {isDraft && run.omittedItemCount > 0 && run.kind === 'regular' && (
        <InlineAlert
          color="warning"
          message={t('payroll.omittedItems', { count: run.omittedItemCount })}
          action={{
            label: t('menu.payItems'),
            onPress: () => navigation.navigate('PayItems', { status: 'pending' }),
          }}
        />
      )}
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
            params={{ runId: run.id }}
          />
        )}
      </ListSection>
    </>
  );
}
