import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

// Hides the library's frame and buttons.
const CANVAS_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, onChange, onDrawingChange, accessibilityLabel }) {
  const canvasRef = useRef(null);

  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current.clearSignature() }), []);

  function handleStrokeEnd() {
    onDrawingChange(false);
    canvasRef.current.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      webStyle={CANVAS_CSS}
      webviewProps={{ accessibilityLabel }}
      // On Android, this keeps a parent ScrollView from intercepting a vertical stroke.
      nestedScrollEnabled
      onBegin={() => onDrawingChange(true)}
      onEnd={handleStrokeEnd}
      onOK={onChange}
      onClear={() => onChange(null)}
    />
  );
}
