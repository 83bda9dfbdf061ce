import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from './ui';

/** `code` is the text to type when scanning is not possible. */
export function QrCodePanel({ value, label, code, caption }) {
  return (
    <View className="items-center gap-3 rounded-xl bg-surface p-6">
      <View accessible role="img" aria-label={label}>
        <QRCode value={value} size={200} />
      </View>
      {Boolean(code) && (
        <AppText selectable variant="display" className="tracking-widest">
          {code}
        </AppText>
      )}
      <AppText selectable variant="footnote" color="secondary" className="max-w-full text-center">
        {caption}
      </AppText>
    </View>
  );
}
