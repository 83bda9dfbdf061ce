import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPayRate } from '../../../components/employees/formatPayRate';
import { ImportErrorItem } from '../../../components/ImportErrorItem';
import {
  InlineAlert,
  ListItem,
  ListSection,
  MetricPanel,
  StatusIndicator,
  SwitchItem,
  VirtualizedSection,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { ImportDefaultsItem } from './ImportDefaultsItem';
import { ImportOptionsSheet } from './ImportOptionsSheet';
import { SheetSelector } from './SheetSelector';

const MAX_LISTED_NAMES = 12;

function joinNames(t, names) {
  const suffix = names.length > MAX_LISTED_NAMES ? '…' : '';
  return names.slice(0, MAX_LISTED_NAMES).join(t('common.listSeparator')) + suffix;
}

function ReportSummary({ fileName, report, options, onChangeOptions, onEditOptions }) {
  const { t } = useTranslation();
  const { errorCount, newDepartments, unrecognizedColumns, leaverCount, blankFields } = report;
  const hasMissingDefaults = blankFields.some(field => !report.defaults[field]);
  const metrics = [
    { label: t('roster.new'), value: report.createdCount },
    { label: t('roster.updated'), value: report.updatedCount },
    { label: t('roster.unchanged'), value: report.unchangedCount },
    { label: t('roster.errors'), value: errorCount, color: errorCount > 0 ? 'danger' : undefined },
  ];
  return (
    <>
      <MetricPanel metrics={metrics} />
      {hasMissingDefaults && (
        <InlineAlert
          color="warning"
          message={t('roster.lacksDefaults')}
          action={{ label: t('roster.fillNow'), onPress: onEditOptions }}
        />
      )}
      <ListSection>
        <ListItem icon="file-text" title={fileName} />
        {newDepartments.length > 0 && (
          <ListItem
            icon="git-branch"
            title={t('roster.newDepartments')}
            subtitle={joinNames(t, newDepartments)}
          />
        )}
        {unrecognizedColumns.length > 0 && (
          <ListItem
            icon="eye-off"
            title={t('roster.unrecognizedColumns')}
            subtitle={joinNames(t, unrecognizedColumns)}
          />
        )}
        {blankFields.length > 0 && <ImportDefaultsItem report={report} onPress={onEditOptions} />}
        {report.hasDatedChanges && (
          <ListItem
            icon="calendar"
            color="accent"
            title={t('roster.chooseMonth')}
            subtitle={t('roster.chooseMonthHint')}
            onPress={onEditOptions}
          />
        )}
        {leaverCount > 0 && (
          <SwitchItem
            title={t('roster.skipLeavers', { count: leaverCount })}
            value={options.skipsLeavers}
            onChange={skipsLeavers => onChangeOptions({ ...options, skipsLeavers })}
          />
        )}
      </ListSection>
      <SheetSelector
        report={report}
        onSelect={sheetName => onChangeOptions({ ...options, sheetName, skipsLeavers: false })}
      />
      {errorCount > 0 && !hasMissingDefaults && (
        <InlineAlert color="danger" message={t('roster.fixErrors')} />
      )}
      {errorCount === 0 && report.rows.length === 0 && report.unchangedCount > 0 && (
        <InlineAlert color="success" message={t('roster.noChanges')} />
      )}
    </>
  );
}

function PersonItem({ row }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const details = joinDetails(
    t(`common.workerTypes.${row.workerType}`),
    formatPayRate(t, row),
    formatDate(row.hireDate),
    row.exitDate && t('roster.lastDay', { date: formatDate(row.exitDate) }),
  );
  return (
    <ListItem
      title={row.previousName ? `${row.previousName} → ${row.name}` : row.name}
      subtitle={row.isNew ? details : joinNames(t, row.changedColumns)}
      status={
        <StatusIndicator
          label={row.isNew ? t('roster.new') : t('roster.updated')}
          color={row.isNew ? 'success' : 'warning'}
        />
      }
    />
  );
}

/** Lists the errors of `report`, or without any, the people whom the import adds or changes. */
export function ImportPreview({ fileName, report, options, onChangeOptions }) {
  const [isEditingOptions, setEditingOptions] = useState(false);
  const hasErrors = report.errorCount > 0;
  return (
    <>
      <VirtualizedSection
        items={hasErrors ? report.errors : report.rows}
        getItemKey={(item, index) => String(index)}
        header={
          <ReportSummary
            fileName={fileName}
            report={report}
            options={options}
            onChangeOptions={onChangeOptions}
            onEditOptions={() => setEditingOptions(true)}
          />
        }
        renderItem={item => (hasErrors ? <ImportErrorItem error={item} /> : <PersonItem row={item} />)}
      />
      {isEditingOptions && (
        <ImportOptionsSheet
          report={report}
          options={options}
          onSubmit={onChangeOptions}
          onClose={() => setEditingOptions(false)}
        />
      )}
    </>
  );
}
