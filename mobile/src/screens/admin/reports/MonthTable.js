import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

function TableRow({ label, cells, columns, variant, color, ...rowProps }) {
  return (
    <View className="min-h-10 flex-row items-center gap-1 px-3 py-2" {...rowProps}>
      <AppText variant={variant} color={color} className="flex-[1.2]">
        {label}
      </AppText>
      {columns.map(({ label: columnLabel, isWide }, index) => (
        <AppText
          key={columnLabel}
          variant={variant}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={`text-right ${isWide ? 'flex-[1.8]' : 'flex-1'}`}
        >
          {cells[index]}
        </AppText>
      ))}
    </View>
  );
}

/** Lists a report's totals, then its months, latest first. Each column is `{ label, getValue(row), isWide? }`. */
export function MonthTable({ report: { months, totals }, columns, note }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();

  function renderRow(label, row, variant) {
    const cells = columns.map(column => column.getValue(row));
    const spokenCells = columns.map((column, index) => `${column.label} ${cells[index]}`);
    return (
      <TableRow
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${spokenCells.join(', ')}`}
        label={label}
        cells={cells}
        columns={columns}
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
        columns={columns}
        variant="caption"
        color="secondary"
      />
      {renderRow(t('reports.total'), totals, 'label')}
      {months.toReversed().map(row => renderRow(formatMonth(row.month), row, 'footnote'))}
    </ListSection>
  );
}
