import { AppProviders } from './AppProviders';
import { PrivacyNoticeBoundary } from './navigation/PrivacyNoticeBoundary';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ device }) {
  return (
    <AppProviders device={device}>
      <PrivacyNoticeBoundary>
        <RootNavigator />
      </PrivacyNoticeBoundary>
    </AppProviders>
  );
}
