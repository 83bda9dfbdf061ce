import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DisburseAction } from '../../../components/payments';
import { QueryScreen } from '../../../components/QueryScreen';
import {
  ActionButton,
  QueryBoundary,
  ScreenLayout,
  SearchInput,
  SegmentedControl,
  useConfirmation,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useApproveRun, useDisburseRun, usePayrollRun } from '../../../services/payrollRuns.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { PayLineList } from './PayLineList';
import { RunActions } from './RunActions';
import { RunOverview } from './RunOverview';
import { useDraftRefresh } from './useDraftRefresh';

function ApproveAction({ run, isRefreshing }) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const requestConfirmation = useConfirmation();
  const approveRun = useApproveRun(run.id);

  async function confirmApproval() {
    const isConfirmed = await requestConfirmation({
      title: t('payroll.approval.title', { month: formatMonth(run.month) }),
      message: t('payroll.approval.message', {
        amount: formatYuan(run.transferTotal),
        count: run.lineCount,
        payDate: formatDate(run.payDate),
      }),
      confirmLabel: t('payroll.approval.confirm'),
    });
    if (isConfirmed) {
      approveRun.mutate({ revision: run.revision });
    }
  }

  return (
    <ActionButton
      label={t('payroll.approval.action')}
      isDisabled={run.blockers.length > 0 || run.lineCount === 0}
      isLoading={isRefreshing || approveRun.isPending}
      onPress={confirmApproval}
    />
  );
}

function RunContent({ run, runQuery }) {
  const { t } = useTranslation();
  const disburseRun = useDisburseRun(run.id);
  const [tab, setTab] = useState('overview');
  const [search, setSearch] = useState('');
  const isDraft = run.status === 'draft';
  const { refreshDraft, isRefreshing } = useDraftRefresh(isDraft && run.id, { includesFirstFocus: true });

  // Only the overview polls the transfers.
  async function startDisbursement(channel) {
    await disburseRun.mutateAsync({ channel });
    setTab('overview');
  }

  function renderFooter() {
    if (isDraft) {
      return <ApproveAction run={run} isRefreshing={isRefreshing || runQuery.isFetching} />;
    }
    return (
      ['approved', 'failed'].includes(run.status) && (
        <DisburseAction batchId={run.id} onDisburse={startDisbursement} />
      )
    );
  }

  const toolbar = (
    <>
      <SegmentedControl
        options={buildTranslatedOptions(t, 'payroll.tabs', ['overview', 'lines'])}
        value={tab}
        onChange={setTab}
      />
      {tab === 'lines' && <SearchInput onSearch={setSearch} />}
    </>
  );
  return (
    <ScreenLayout
      title={t('payroll.runTitle')}
      actions={run.status !== 'voided' && <RunActions run={run} />}
      toolbar={toolbar}
      footer={renderFooter()}
      isScrollable={tab === 'overview'}
      onRefresh={isDraft ? refreshDraft : runQuery.refetch}
    >
      {tab === 'overview' ? (
        <QueryBoundary query={runQuery}>{() => <RunOverview run={run} />}</QueryBoundary>
      ) : (
        <PayLineList runId={run.id} filters={{ search }} />
      )}
    </ScreenLayout>
  );
}

export function PayrollRunScreen({ route }) {
  const { t } = useTranslation();
  const runQuery = usePayrollRun(route.params.runId);
  return (
    <QueryScreen title={t('payroll.runTitle')} query={runQuery}>
      {run => <RunContent run={run} runQuery={runQuery} />}
    </QueryScreen>
  );
}
