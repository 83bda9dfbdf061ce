import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppNavigationContainer } from './AppNavigationContainer';
import { STACK_OPTIONS } from './navigatorOptions';

const Stack = createNativeStackNavigator();

/** Shows one screen in place of the app's navigation. ScreenLayout needs a navigator above it. */
export function SingleScreenNavigation({ name, children }) {
  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={name}>{() => children}</Stack.Screen>
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
