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
import { ReportLayout } from './ReportLayout';

const GROUPINGS = ['byMonth', 'byDepartment', 'byWorkerType'];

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

function BreakdownTable({ grouping, months }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [selectedMonth, setSelectedMonth] = useState();
  const [isPickingMonth, setPickingMonth] = useState(false);
  const breakdownQuery = useLabourCostBreakdown(selectedMonth);
  const formatPeriod = month => (month ? formatMonth(month) : t('reports.twelveMonths'));
  const periodAction = { label: t('reports.choosePeriod'), onPress: () => setPickingMonth(true) };

  function renderGroup({ workerType, departmentId, departmentName, ...cost }) {
    const title = workerType ? t(`common.workerTypes.${workerType}`) : departmentName;
    return (
      <CostItem
        key={workerType ?? departmentId}
        title={title ?? t('reports.labourCost.noDepartment')}
        cost={cost}
      />
    );
  }

  return (
    <>
      <QueryBoundary query={breakdownQuery}>
        {({ totals, [grouping]: groups }) => (
          <ListSection
            title={formatPeriod(selectedMonth)}
            action={periodAction}
            note={t('reports.labourCost.breakdownNote')}
          >
            {groups.map(renderGroup)}
            {Number(totals.gigFees) > 0 && (
              <ListItem title={t('reports.labourCost.gigFees')} value={formatYuan(totals.gigFees)} />
            )}
            <CostItem title={t('reports.total')} cost={totals} />
          </ListSection>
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
