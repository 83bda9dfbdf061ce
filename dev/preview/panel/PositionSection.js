import { DEMO_SITE } from '../../seed/demoSite.js';
import { buildPosition } from '../positions.js';
import { setPermission, updateSettings } from '../settings.js';
import { useSettings } from './hooks.js';
import { Section } from './Section.js';

const POSITION_OPTIONS = [
  { label: 'At the site', position: buildPosition(DEMO_SITE) },
  { label: '350 m away', position: buildPosition(DEMO_SITE, { distanceM: 350 }) },
  { label: 'No fix', position: null },
  { label: 'Mocked', position: buildPosition(DEMO_SITE, { isLocationMocked: true }) },
];

export function PositionSection() {
  const settings = useSettings();

  return (
    <Section title="Position">
      <small>
        The demo site is at {DEMO_SITE.lat}, {DEMO_SITE.lng}.
      </small>
      <div className="controls">
        {POSITION_OPTIONS.map(({ label, position }) => (
          <label key={label}>
            <input
              type="radio"
              name="position"
              checked={JSON.stringify(position) === JSON.stringify(settings.position)}
              onChange={() => updateSettings({ position })}
            />
            {label}
          </label>
        ))}
      </div>
      <label>
        <input
          type="checkbox"
          checked={settings.permissions.location === 'blocked'}
          onChange={event => setPermission('location', event.target.checked ? 'blocked' : 'requestable')}
        />
        Location permission denied
      </label>
    </Section>
  );
}
