import { useState } from 'react';
import { ClosureReceiptContext } from '../context/ClosureReceiptContext';
import { useSession } from '../context/SessionContext';
import { ClosureReceiptScreen } from '../screens/account/ClosureReceiptScreen';
import { NotificationListener } from '../screens/notifications/NotificationListener';
import { AppNavigationContainer } from './AppNavigationContainer';
import { InvitationRedirect, useInvitationLink } from './invitationLink';
import { ManagementNavigator } from './ManagementNavigator';
import { SignInNavigator } from './SignInNavigator';
import { SingleScreenNavigation } from './SingleScreenNavigation';
import { WorkerNavigator } from './WorkerNavigator';

function selectNavigator({ user, isManager }) {
  if (!user) {
    return SignInNavigator;
  }
  return isManager ? ManagementNavigator : WorkerNavigator;
}

/** Mounts `children` once they can navigate. */
function SessionNavigation({ children }) {
  const [isReady, setReady] = useState(false);
  const Navigator = selectNavigator(useSession());
  return (
    <AppNavigationContainer onReady={() => setReady(true)}>
      <Navigator />
      {isReady && children}
    </AppNavigationContainer>
  );
}

export function RootNavigator() {
  const { session, user } = useSession();
  const { invitationCode, clearInvitationCode } = useInvitationLink();
  const [closureReceipt, setClosureReceipt] = useState(null);

  if (closureReceipt) {
    return (
      <SingleScreenNavigation name="ClosureReceipt">
        <ClosureReceiptScreen receipt={closureReceipt} onDismiss={() => setClosureReceipt(null)} />
      </SingleScreenNavigation>
    );
  }
  // The key discards the open screens when the user signs in, or creates, joins or switches company.
  return (
    <ClosureReceiptContext value={setClosureReceipt}>
      <SessionNavigation key={session?.token}>
        {session && invitationCode && (
          <InvitationRedirect code={invitationCode} onRedirect={clearInvitationCode} />
        )}
        {user && <NotificationListener />}
      </SessionNavigation>
    </ClosureReceiptContext>
  );
}
