import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from './ui';

/** `code` is the text to type when scanning is not possible. `svgRef` receives the Svg, for its `toDataURL`. */
export function QrCodePanel({ value, label, code, caption, svgRef }) {
  return (
    <View className="items-center gap-3 rounded-xl bg-surface p-6">
      <View accessible role="img" aria-label={label} className="-m-4">
        <QRCode value={value} size={240} quietZone={24} getRef={svgRef} />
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
