import { DefaultTheme } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OutlineIcon } from '../components/ui/OutlineIcon';
import { colors } from '../theme/colors';

// The default height clips Chinese labels.
const TAB_BAR_HEIGHT = 56;

export const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page, border: colors.line },
};

// ScreenLayout draws the header.
export const STACK_OPTIONS = { headerShown: false };

export function useTabBarOptions() {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.tertiary,
    // The label also uses its tab's padding, so that "Dashboard" fits among five tabs at 360 points.
    tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, marginHorizontal: -5 },
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
}

export function buildTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <OutlineIcon name={icon} size={22} color={focused ? 'accent' : 'tertiary'} />
    ),
  };
}
