import { useState } from 'react';
import { publishEvent } from '../events.js';
import { Section } from './Section.js';

export function ScannerSection() {
  const [text, setText] = useState('');

  return (
    <Section title="QR codes and links">
      <div className="controls">
        <input
          type="text"
          aria-label="QR code text or link"
          placeholder="lingban://join/<code>"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button disabled={!text} onClick={() => publishEvent('qrCodeScanned', text)}>
          Show to the scanner
        </button>
        <button disabled={!text} onClick={() => publishEvent('linkOpened', text)}>
          Open as a link
        </button>
      </div>
    </Section>
  );
}
