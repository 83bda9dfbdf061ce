import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { AppText } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { CHART_COLORS, colors } from '../../../theme/colors';
import { formatCompactNumber } from './formatFigures';

const CHART_HEIGHT = 170;
const TICK_COUNT = 4;
const MAX_GROUP_COUNT = 6;
const MAX_LABEL_LENGTH = 12;
const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.line,
  axis: colors.outline,
  text: colors.primary,
  mutedText: colors.secondary,
  series: CHART_COLORS,
  typography: { axisLabelSize: 11 },
};

/** A BarChart in the app's colours that fills its parent's width. */
export function ReportChart(chartProps) {
  const { language } = useTranslation().i18n;
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="report-chart"
      className="ml-1"
      style={{ height: CHART_HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          width={width}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          legend={false}
          barRadius={2}
          yTickCount={TICK_COUNT}
          labelStrategy="show"
          formatYLabel={value => formatCompactNumber(value, language)}
          {...chartProps}
        />
      )}
    </View>
  );
}

// The library's own legend neither wraps nor follows the font scale.
function ChartLegend({ series }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-4 pb-3">
      {series.map(({ yKey, label }, index) => (
        <View key={yKey} className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-sm" style={{ backgroundColor: CHART_COLORS[index] }} />
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function pickSeriesValues(row, series, toValue = Number) {
  return Object.fromEntries(series.map(({ yKey }) => [yKey, toValue(row[yKey])]));
}

/** Stacks each `{ yKey, label }` of `series`. A screen reader hears `describeRow(row)` for each month. */
export function MonthlyChart({ rows, series, describeRow, toValue }) {
  const { formatMonth } = useFormatters();
  const data = rows.map(row => ({ month: row.month, ...pickSeriesValues(row, series, toValue) }));
  return (
    <View>
      <ReportChart
        data={data}
        xKey="month"
        series={series}
        mode="stacked"
        formatXLabel={month => String(Number(month.slice(5)))}
        accessibilityLabel={rows.map(row => `${formatMonth(row.month)}: ${describeRow(row)}`).join('; ')}
      />
      <ChartLegend series={series} />
    </View>
  );
}

/** Pads the label, because the library reserves one Latin letter's width per character and Chinese needs two. */
function fitLabel(label) {
  const maxLength = /[\u4e00-\u9fff]/.test(label) ? MAX_LABEL_LENGTH / 2 : MAX_LABEL_LENGTH;
  const characters = [...label];
  const text = characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : label;
  return text.padStart(MAX_LABEL_LENGTH);
}

/** Stacks `series` in a horizontal bar for each of the first `rows`, which have a `title`. */
export function GroupChart({ rows, series, describeRow }) {
  const visibleRows = rows.slice(0, MAX_GROUP_COUNT);
  // The index is the key, because two departments can have the same name.
  const data = visibleRows.map((row, index) => ({ index, ...pickSeriesValues(row, series) }));
  return (
    <View className="pr-3">
      <ReportChart
        data={data}
        xKey="index"
        series={series}
        mode="stacked"
        orientation="horizontal"
        formatXLabel={index => fitLabel(visibleRows[index].title)}
        accessibilityLabel={visibleRows.map(row => `${row.title}: ${describeRow(row)}`).join('; ')}
      />
      <ChartLegend series={series} />
    </View>
  );
}
