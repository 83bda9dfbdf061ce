import { useEffect, useEffectEvent } from 'react';
import { watchEvents } from '../events.js';

export function QrScanner({ onScan }) {
  const handleScan = useEffectEvent(onScan);
  useEffect(() => watchEvents('qrCodeScanned', text => handleScan(text)), []);

  return (
    <div className="device-view device-scanner" data-testid="qr-scanner">
      Camera: enter the text of a QR code in the side panel.
    </div>
  );
}
