import { NavigationContainer } from '@react-navigation/native';
import { ConfirmationProvider } from '../components/ui/ConfirmationProvider';
import { SheetHost, SheetProvider } from '../components/ui/SheetPortal';
import { NAVIGATION_THEME } from './navigatorOptions';

/** A NavigationContainer that also owns its screens' sheets, so that they are discarded with the screens. */
export function AppNavigationContainer({ children, ...containerProps }) {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} {...containerProps}>
      <SheetProvider>
        <ConfirmationProvider>
          {children}
          <SheetHost />
        </ConfirmationProvider>
      </SheetProvider>
    </NavigationContainer>
  );
}
