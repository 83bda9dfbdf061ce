import { publishEvent } from '../events.js';
import { useEventLog } from './hooks.js';
import { Section } from './Section.js';

export function NotificationsSection() {
  const entries = useEventLog('notificationShown');

  return (
    <Section title="Notifications">
      {entries.length === 0 && <small>Notifications that the app shows appear here.</small>}
      <ul>
        {entries.map(({ key, payload: notification }) => (
          <li key={key}>
            <button onClick={() => publishEvent('notificationPressed', notification.data)}>
              {notification.title}
              <small>{notification.body}</small>
            </button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
