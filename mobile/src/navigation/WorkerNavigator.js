import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DashboardScreen } from '../screens/admin/dashboard/DashboardScreen';
import { ClockInScreen } from '../screens/employee/clock/ClockInScreen';
import { MyHomeScreen } from '../screens/employee/home/MyHomeScreen';
import { buildTabOptions, STACK_OPTIONS, useTabBarOptions } from './navigatorOptions';
import { SHARED_SCREENS } from './stackScreens';

// Unregistered after an exit, so that an earlier notification opens the inbox instead of a refusal.
const CURRENT_WORKER_SCREENS = ['MyShifts', 'AttendanceRequest', 'SupervisedTask'];

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function WorkerTabs() {
  const { t } = useTranslation();
  const { user, isStaff } = useSession();
  const isInterviewer = user.role === 'interviewer' && !user.hasLeft;
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      {isInterviewer && (
        <Tab.Screen
          name="DashboardTab"
          component={DashboardScreen}
          options={buildTabOptions(t('menu.dashboard'), 'bar-chart-2')}
        />
      )}
      <Tab.Screen
        name="MyHomeTab"
        component={MyHomeScreen}
        options={buildTabOptions(t('menu.myHome'), 'home')}
      />
      {isStaff && (
        <Tab.Screen
          name="ClockInTab"
          component={ClockInScreen}
          options={buildTabOptions(t('menu.clockIn'), 'map-pin')}
        />
      )}
      <Tab.Screen
        name="AccountTab"
        component={AccountScreen}
        options={buildTabOptions(t('menu.account'), 'user')}
      />
    </Tab.Navigator>
  );
}

export function WorkerNavigator() {
  const { hasLeft } = useSession().user;
  const screens = SHARED_SCREENS.filter(([name]) => !hasLeft || !CURRENT_WORKER_SCREENS.includes(name));
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={WorkerTabs} />
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
