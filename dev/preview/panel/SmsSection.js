import { usePolledQuery } from './hooks.js';
import { Section } from './Section.js';

export function SmsSection() {
  const { data, error } = usePolledQuery('/sms-messages');
  const messages = data?.items ?? [];

  return (
    <Section title="SMS log" error={error}>
      {messages.length === 0 && <small>Sign-in codes and invitations appear here.</small>}
      <ul>
        {messages.map(({ phone, text, code }, index) => (
          <li key={messages.length - index}>
            <span>
              <small>{phone}</small>
              {text}
            </span>
            {code && <code>{code}</code>}
          </li>
        ))}
      </ul>
    </Section>
  );
}
