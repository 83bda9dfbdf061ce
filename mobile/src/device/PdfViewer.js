import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

export function PdfViewer({ uri, onError }) {
  return <Pdf style={StyleSheet.absoluteFill} source={{ uri }} trustAllCerts={false} onError={onError} />;
}
