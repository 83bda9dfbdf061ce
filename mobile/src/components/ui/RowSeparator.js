import { View } from 'react-native';

export function RowSeparator() {
  return <View className="ml-4 border-t-hairline border-line" />;
}
