import { isManagerRole } from '@lingban/domain/accounts/roles';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../context/SessionContext';
import { NotificationListener } from '../screens/notifications/NotificationListener';
import { colors } from '../theme/colors';
import { InvitationRedirect, useInvitationLink } from './invitationLink';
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

/** Mounts `children` once they can navigate. */
function SessionNavigation({ user, children }) {
  const [isReady, setReady] = useState(false);
  const Navigator = selectNavigator(user);
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={() => setReady(true)}>
      <Navigator />
      {isReady && children}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const { session, user } = useSession();
  const { invitationCode, clearInvitationCode } = useInvitationLink();
  // The key discards the open screens when the user signs in, or creates, joins or switches company.
  return (
    <SessionNavigation key={session?.token} user={user}>
      {session && invitationCode && (
        <InvitationRedirect code={invitationCode} onRedirect={clearInvitationCode} />
      )}
      {user && <NotificationListener />}
    </SessionNavigation>
  );
}
