import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NAVIGATION_THEME, STACK_OPTIONS } from './navigatorOptions';

const Stack = createNativeStackNavigator();

/** Shows one screen in place of the app's navigation. ScreenLayout needs a navigator above it. */
export function SingleScreenNavigation({ name, children }) {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={name}>{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
