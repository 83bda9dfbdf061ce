import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

// Columns share the width in proportion to the length of their longest text.
const MIN_COLUMN_LENGTH = 5;
const MONTH_COLUMN_STYLE = { flex: MIN_COLUMN_LENGTH, minWidth: 48 };

function TableRow({ label, cells, columnLengths, variant, color, ...rowProps }) {
  return (
    <View className="min-h-10 flex-row items-center gap-1 px-3 py-2" {...rowProps}>
      <AppText
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={MONTH_COLUMN_STYLE}
      >
        {label}
      </AppText>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-right"
          style={{ flex: columnLengths[index] }}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

/** Lists a report's totals, then its months, latest first. Each column is `{ label, getValue(row) }`. */
export function MonthTable({ report: { months, totals }, columns, note }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const columnLengths = columns.map(({ label, getValue }) =>
    Math.max(MIN_COLUMN_LENGTH, label.length, String(getValue(totals)).length + 1),
  );

  // The year is omitted, to leave the width to the figures. The heading above the chart names the period.
  function formatMonthName(month) {
    return t(`reports.monthNames.${Number(month.slice(5)) - 1}`);
  }

  function renderRow(label, row, variant) {
    const cells = columns.map(column => column.getValue(row));
    const labelledCells = columns.map((column, index) => `${column.label} ${cells[index]}`);
    return (
      <TableRow
        key={label}
        accessible
        role="group"
        aria-label={`${row.month ? formatMonth(row.month) : label}: ${labelledCells.join(', ')}`}
        label={label}
        cells={cells}
        columnLengths={columnLengths}
        variant={variant}
      />
    );
  }

  return (
    <ListSection note={note}>
      <TableRow
        aria-hidden
        label={t('reports.month')}
        cells={columns.map(column => column.label)}
        columnLengths={columnLengths}
        variant="caption"
        color="secondary"
      />
      {renderRow(t('reports.total'), totals, 'label')}
      {months.toReversed().map(row => renderRow(formatMonthName(row.month), row, 'footnote'))}
    </ListSection>
  );
}
