import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationsAction } from '../../../components/NotificationsAction';
import { AppText, EmptyPlaceholder, IconAction, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDashboard } from '../../../services/dashboard.service';
import { useToday } from '../../../utils/useToday';
import { WIDGET_COMPONENTS } from './widgets';

function WidgetList({ dashboard, onEdit }) {
  const { t } = useTranslation();
  // A newer server can send a widget that this version of the app lacks.
  const visibleEntries = dashboard.layout.filter(
    entry => entry.isVisible && entry.widget in WIDGET_COMPONENTS,
  );
  if (visibleEntries.length === 0) {
    return (
      <EmptyPlaceholder
        icon="layout"
        title={t('dashboard.allHidden')}
        action={{ label: t('dashboard.chooseWidgets'), onPress: onEdit }}
      />
    );
  }
  return visibleEntries.map(({ widget }) => {
    const Widget = WIDGET_COMPONENTS[widget];
    return <Widget key={widget} title={t(`dashboard.widgets.${widget}`)} data={dashboard.widgets[widget]} />;
  });
}

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const dashboardQuery = useDashboard();

  function editLayout() {
    const layout = dashboardQuery.data.layout.filter(entry => entry.widget in WIDGET_COMPONENTS);
    navigation.navigate('DashboardLayout', { layout });
  }

  const actions = (
    <>
      <IconAction
        icon="sliders"
        label={t('dashboard.edit')}
        isDisabled={!dashboardQuery.data}
        onPress={editLayout}
      />
      <NotificationsAction />
    </>
  );
  return (
    <ScreenLayout title={t('menu.dashboard')} actions={actions} onRefresh={dashboardQuery.refetch}>
      <View className="gap-0.5 px-1">
        <AppText variant="title">{company.name}</AppText>
        <AppText variant="footnote" color="secondary">
          {t('dashboard.today', { date: formatDate(today), weekday: formatWeekday(today) })}
        </AppText>
      </View>
      <QueryBoundary query={dashboardQuery}>
        {dashboard => <WidgetList dashboard={dashboard} onEdit={editLayout} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
