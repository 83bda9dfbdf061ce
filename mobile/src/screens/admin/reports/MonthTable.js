import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

// Columns share the width in proportion to the length of their longest text.
const MIN_COLUMN_LENGTH = 5;
// minWidth fits "2026年12月" on one line.
const MONTH_COLUMN_STYLE = { flex: 8, minWidth: 74 };

function TableRow({ label, cells, columnLengths, variant, color, ...rowProps }) {
  return (
    <View className="min-h-10 flex-row items-center gap-1 px-3 py-2" {...rowProps}>
      <AppText variant={variant} color={color} style={MONTH_COLUMN_STYLE}>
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

  function renderRow(label, row, variant) {
    const cells = columns.map(column => column.getValue(row));
    const labelledCells = columns.map((column, index) => `${column.label} ${cells[index]}`);
    return (
      <TableRow
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${labelledCells.join(', ')}`}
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
      {months.toReversed().map(row => renderRow(formatMonth(row.month), row, 'footnote'))}
    </ListSection>
  );
}
