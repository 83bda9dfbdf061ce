import { formatYuan } from '@lingban/domain/money';
import { COST_PARTS } from '@lingban/domain/reports/labourCost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListItem,
  ListSection,
  OptionSheet,
  QueryBoundary,
  SegmentedControl,
  StatusIndicator,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLabourCostBreakdown, useLabourCostReport } from '../../../services/reports.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { LabourCostSection } from './LabourCostSection';
import { GroupChart } from './ReportChart';
import { ReportLayout } from './ReportLayout';

const GROUPINGS = ['byMonth', 'byDepartment', 'byWorkerType'];
const GROUP_COST_PARTS = ['wages', 'employerContributions'];

function CostItem({ title, cost, isIncomplete }) {
  const { t } = useTranslation();
  const parts = COST_PARTS.filter(part => Number(cost[part]) !== 0).map(
    part => `${t(`reports.labourCost.${part}`)} ${formatYuan(cost[part])}`,
  );
  const status = isIncomplete && (
    <StatusIndicator color="warning" label={t('reports.labourCost.incomplete')} />
  );
  return (
    <ListItem title={title} subtitle={parts.join('\n')} value={formatYuan(cost.total)} status={status} />
  );
}

function BreakdownSection({ groups, totals, ...sectionProps }) {
  const { t } = useTranslation();
  const rows = groups.map(({ workerType, departmentId, departmentName, ...cost }) => ({
    id: workerType ?? departmentId,
    title: workerType
      ? t(`common.workerTypes.${workerType}`)
      : (departmentName ?? t('reports.labourCost.noDepartment')),
    ...cost,
  }));
  return (
    <ListSection note={t('reports.labourCost.breakdownNote')} {...sectionProps}>
      {rows.length > 1 && (
        <GroupChart
          rows={rows}
          series={GROUP_COST_PARTS.map(yKey => ({ yKey, label: t(`reports.labourCost.${yKey}`) }))}
          describeRow={row => formatYuan(row.total)}
        />
      )}
      {rows.map(row => (
        <CostItem key={row.id} title={row.title} cost={row} />
      ))}
      {Number(totals.gigFees) > 0 && (
        <ListItem title={t('reports.labourCost.gigFees')} value={formatYuan(totals.gigFees)} />
      )}
      <CostItem title={t('reports.total')} cost={totals} />
    </ListSection>
  );
}

function BreakdownTable({ grouping, months }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState();
  const [isPickingMonth, setPickingMonth] = useState(false);
  const breakdownQuery = useLabourCostBreakdown(selectedMonth);
  const formatPeriod = month => (month ? formatMonth(month) : t('reports.twelveMonths'));
  const periodAction = { label: t('reports.choosePeriod'), onPress: () => setPickingMonth(true) };

  return (
    <>
      <QueryBoundary query={breakdownQuery}>
        {({ totals, [grouping]: groups }) => (
          <BreakdownSection
            title={formatPeriod(selectedMonth)}
            action={periodAction}
            groups={groups}
            totals={totals}
          />
        )}
      </QueryBoundary>
      {isPickingMonth && (
        <OptionSheet
          title={periodAction.label}
          options={[undefined, ...months].map(month => ({ value: month, label: formatPeriod(month) }))}
          selectedValues={[selectedMonth]}
          onSelect={setSelectedMonth}
          onClose={() => setPickingMonth(false)}
        />
      )}
    </>
  );
}

function CostTables({ report }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [grouping, setGrouping] = useState('byMonth');
  const costs = report.months.toReversed();
  return (
    <>
      <SegmentedControl
        options={buildTranslatedOptions(t, 'reports.labourCost', GROUPINGS)}
        value={grouping}
        onChange={setGrouping}
      />
      {grouping === 'byMonth' ? (
        <ListSection note={t('reports.labourCost.note')}>
          {costs.map(cost => (
            <CostItem
              key={cost.month}
              title={formatMonth(cost.month)}
              cost={cost}
              isIncomplete={Number(cost.total) !== 0 && !cost.hasRegularRun}
            />
          ))}
        </ListSection>
      ) : (
        <BreakdownTable grouping={grouping} months={costs.map(cost => cost.month)} />
      )}
    </>
  );
}

export function LabourCostScreen() {
  const { t } = useTranslation();
  return (
    <ReportLayout
      title={t('dashboard.widgets.labourCost')}
      query={useLabourCostReport()}
      Section={LabourCostSection}
      renderTable={report => <CostTables report={report} />}
    />
  );
}
