import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { ListItem, ListSection, MetricPanel } from '../../../components/ui';

/** A report's key figures above its chart. With `tableScreen`, the chart opens that screen. */
export function ReportSection({ title, metrics, tableScreen, emptyMessage, children: chart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (emptyMessage) {
    return (
      <ListSection title={title}>
        <ListItem icon="bar-chart-2" color="secondary" title={emptyMessage} />
      </ListSection>
    );
  }
  const tableAction = tableScreen && {
    label: t('reports.viewTable'),
    onPress: () => navigation.navigate(tableScreen),
  };
  return (
    <ListSection title={title} action={tableAction}>
      <MetricPanel metrics={metrics} />
      {tableAction ? (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={tableAction.onPress}
          className="active:opacity-60"
        >
          {chart}
        </Pressable>
      ) : (
        chart
      )}
    </ListSection>
  );
}
