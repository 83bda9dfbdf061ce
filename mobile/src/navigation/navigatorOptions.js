import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OutlineIcon } from '../components/ui/OutlineIcon';
import { colors } from '../theme/colors';

// The default height clips Chinese labels.
const TAB_BAR_HEIGHT = 56;

// ScreenLayout draws the header.
export const STACK_OPTIONS = { headerShown: false };

export function useTabBarOptions() {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.tertiary,
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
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
