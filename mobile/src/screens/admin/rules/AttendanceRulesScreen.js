import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder, IconAction, ListItem, PagedList, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAttendanceRules } from '../../../services/attendanceRules.service';

export function AttendanceRulesScreen({ navigation }) {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const rulesQuery = useAttendanceRules();
  const addAction = isAdmin && {
    label: t('scheduling.rules.add'),
    onPress: () => navigation.navigate('AttendanceRuleForm'),
  };

  return (
    <ScreenLayout
      title={t('menu.attendanceRules')}
      actions={addAction && <IconAction icon="plus" {...addAction} />}
      isScrollable={false}
    >
      <PagedList
        query={rulesQuery}
        empty={
          <EmptyPlaceholder
            icon="map-pin"
            title={t('scheduling.rules.emptyTitle')}
            message={isAdmin ? t('scheduling.rules.emptyMessage') : t('scheduling.rules.adminOnly')}
            action={addAction}
          />
        }
        renderItem={rule => (
          <ListItem
            title={rule.name}
            subtitle={`${t(`scheduling.systems.${rule.system}`)} · ${t('scheduling.rules.siteCount', { count: rule.sites.length })}`}
            value={t('scheduling.peopleCount', { count: rule.employeeCount })}
            onPress={() => navigation.navigate('AttendanceRule', { ruleId: rule.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
