import { Switch } from 'react-native';
import { colors } from '../../theme/colors';
import { ListItem } from './ListItem';

const TRACK_COLORS = { false: colors.outline, true: colors.accent };

export function SwitchItem({ title, subtitle, value, onChange }) {
  const control = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      trackColor={TRACK_COLORS}
      thumbColor={colors.surface}
    />
  );
  return <ListItem title={title} subtitle={subtitle} accessory={control} />;
}
