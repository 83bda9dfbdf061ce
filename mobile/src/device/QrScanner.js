import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-camera-kit';

const SCAN_INTERVAL_MS = 1500;

export function QrScanner({ onScan }) {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
    />
  );
}
