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

/** Stacks each `{ yKey, label }` of `series`. A screen reader hears `describeRow(row)` for each month. */
export function MonthlyChart({ rows, series, describeRow, toValue = Number }) {
  const { formatMonth } = useFormatters();
  const data = rows.map(row => ({
    month: row.month,
    ...Object.fromEntries(series.map(({ yKey }) => [yKey, toValue(row[yKey])])),
  }));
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
