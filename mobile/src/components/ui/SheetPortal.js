import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { Modal, View } from 'react-native';
import { ToastHost } from './ToastHost';

const SheetsContext = createContext(null);
const SetSheetsContext = createContext(null);

/** Holds the open sheets by ID, in the order in which they were opened. */
export function SheetProvider({ children }) {
  const [sheets, setSheets] = useState(new Map());
  return (
    <SetSheetsContext value={setSheets}>
      <SheetsContext value={sheets}>{children}</SheetsContext>
    </SetSheetsContext>
  );
}

/**
 * Renders all open sheets in one Modal. With a Modal for each, iOS refuses to present a sibling, and
 * unmounting two nested ones dismisses only the inner one, after which the outer one blocks every touch.
 */
export function SheetHost() {
  const sheets = [...useContext(SheetsContext).values()];
  const topSheet = sheets.at(-1);
  if (!topSheet) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={topSheet.onRequestClose}>
      {sheets.map(sheet => (
        <View key={sheet.id} aria-hidden={sheet !== topSheet} className="absolute h-full w-full">
          <NavigationContext value={sheet.navigation}>
            <NavigationRouteContext value={sheet.route}>{sheet.children}</NavigationRouteContext>
          </NavigationContext>
        </View>
      ))}
      <ToastHost />
    </Modal>
  );
}

/**
 * Renders `children` in the SheetHost. They keep the screen's navigation and route, but no context that the
 * screen itself provides, such as its form. Android's back button calls the top sheet's `onRequestClose`.
 */
export function SheetPortal({ onRequestClose, children }) {
  const id = useId();
  const setSheets = useContext(SetSheetsContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    setSheets(sheets => new Map(sheets).set(id, { id, navigation, route, onRequestClose, children }));
  }, [children, id, navigation, onRequestClose, route, setSheets]);

  useLayoutEffect(
    () => () => setSheets(sheets => new Map([...sheets].filter(([sheetId]) => sheetId !== id))),
    [id, setSheets],
  );

  return null;
}
