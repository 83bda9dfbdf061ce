import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ device }) {
  return (
    <AppProviders device={device}>
      <RootNavigator />
    </AppProviders>
  );
}
