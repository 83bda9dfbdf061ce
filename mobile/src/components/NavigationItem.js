import { useNavigation } from '@react-navigation/native';
import { ListItem } from './ui';

export function NavigationItem({ screen, params, ...itemProps }) {
  const navigation = useNavigation();
  return <ListItem {...itemProps} onPress={() => navigation.navigate(screen, params)} />;
}
