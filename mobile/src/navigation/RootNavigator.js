import { isManagerRole } from '@lingban/domain/accounts/roles';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSession } from '../context/SessionContext';
import { colors } from '../theme/colors';
import { ManagementNavigator } from './ManagementNavigator';
import { SignInNavigator } from './SignInNavigator';
import { WorkerNavigator } from './WorkerNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page, border: colors.line },
};

function selectNavigator(user) {
  if (!user) {
    return SignInNavigator;
  }
  return isManagerRole(user.role) && !user.hasLeft ? ManagementNavigator : WorkerNavigator;
}

export function RootNavigator() {
  const { user } = useSession();
  const Navigator = selectNavigator(user);
  // The key discards the open screens when the user switches company.
  return (
    <NavigationContainer key={user?.id} theme={NAVIGATION_THEME}>
      <Navigator />
    </NavigationContainer>
  );
}
