import { useEventLog } from './hooks.js';
import { Section } from './Section.js';

export function SharedTextSection() {
  const entries = useEventLog('textShared');

  return (
    <Section title="Share sheet">
      {entries.length === 0 && <small>Shared text appears here. A shared file is downloaded.</small>}
      <ul>
        {entries.map(({ key, payload: text }) => (
          <li key={key}>{text}</li>
        ))}
      </ul>
    </Section>
  );
}
