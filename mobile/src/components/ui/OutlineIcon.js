import { Feather } from '@react-native-vector-icons/feather/static';
import { colors } from '../../theme/colors';

export function OutlineIcon({ name, size = 20, color = 'secondary' }) {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
