import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DashboardScreen } from '../screens/admin/dashboard/DashboardScreen';
import { ManagementMenuScreen } from '../screens/admin/ManagementMenuScreen';
import { PeopleScreen } from '../screens/admin/people/PeopleScreen';
import { MyHomeScreen } from '../screens/employee/home/MyHomeScreen';
import { buildTabOptions, STACK_OPTIONS, useTabBarOptions } from './navigatorOptions';
import { MANAGEMENT_SCREENS, SHARED_SCREENS } from './stackScreens';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function ManagementTabs() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()}>
      <Tab.Screen
        name="DashboardTab"
        component={DashboardScreen}
        options={buildTabOptions(t('menu.dashboard'), 'bar-chart-2')}
      />
      <Tab.Screen
        name="PeopleTab"
        component={PeopleScreen}
        options={buildTabOptions(t('menu.people'), 'users')}
      />
      <Tab.Screen
        name="ManageTab"
        component={ManagementMenuScreen}
        options={buildTabOptions(t('menu.manage'), 'grid')}
      />
      {user.employeeId && (
        <Tab.Screen
          name="MyHomeTab"
          component={MyHomeScreen}
          options={buildTabOptions(t('menu.myHome'), 'home')}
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

export function ManagementNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ManagementTabs} />
      {[...MANAGEMENT_SCREENS, ...SHARED_SCREENS].map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
