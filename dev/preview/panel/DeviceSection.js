import { updateSettings } from '../settings.js';
import { useSettings } from './hooks.js';
import { Section } from './Section.js';

const SCREEN_WIDTHS = [360, 390, 430];

export function DeviceSection({ onRestart }) {
  const { screenWidth, isOffline } = useSettings();

  return (
    <Section title="Phone">
      <div className="controls">
        <select
          aria-label="Screen width"
          value={screenWidth}
          onChange={event => updateSettings({ screenWidth: Number(event.target.value) })}
        >
          {SCREEN_WIDTHS.map(width => (
            <option key={width} value={width}>
              {width} points wide
            </option>
          ))}
        </select>
        <button onClick={onRestart}>Restart app</button>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={event => updateSettings({ isOffline: event.target.checked })}
          />
          Offline
        </label>
      </div>
    </Section>
  );
}
