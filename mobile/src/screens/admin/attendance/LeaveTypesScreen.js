import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { IconAction, PagedList, ScreenLayout, StatusIndicator } from '../../../components/ui';
import { useLeaveTypes } from '../../../services/leave.service';
import { describeLeavePay } from '../../employee/requests/describeLeavePay';

export function LeaveTypesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLeaveTypes();
  return (
    <ScreenLayout
      title={t('menu.leaveTypes')}
      actions={
        <IconAction
          icon="plus"
          label={t('attendance.leaveTypes.add')}
          onPress={() => navigation.navigate('LeaveTypeForm')}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={leaveType => (
          <NavigationItem
            title={leaveType.name}
            subtitle={
              leaveType.category !== 'other' && t(`attendance.leaveTypes.categoryHints.${leaveType.category}`)
            }
            value={describeLeavePay(t, leaveType.payPercent)}
            status={!leaveType.isEnabled && <StatusIndicator label={t('attendance.leaveTypes.disabled')} />}
            screen="LeaveTypeForm"
            params={{ leaveType }}
          />
        )}
      />
    </ScreenLayout>
  );
}
