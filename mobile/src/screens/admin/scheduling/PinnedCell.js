import { Animated, StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui';
import { colors } from '../../../theme/colors';

/** The first column. It moves against the horizontal scroll on the native thread, so it appears fixed. */
export function PinnedCell({ layout, color, children }) {
  return (
    <Animated.View
      style={[styles.cell, { width: layout.nameWidth, transform: [{ translateX: layout.scrollX }] }]}
    >
      <AppText variant="caption" color={color} numberOfLines={3} className="font-medium">
        {children}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: 6,
    backgroundColor: colors.surface,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
});
