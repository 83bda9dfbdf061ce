import { useMutation } from '@tanstack/react-query';
import { Fragment } from 'react';
import { flushSync } from 'react-dom';
import { buildAppStorage } from '../appStorage.js';
import { devApi } from './devApi.js';
import { usePolledQuery } from './hooks.js';
import { Section } from './Section.js';

export function LoginsSection({ onRestart }) {
  const loginsQuery = usePolledQuery('/logins');
  const signInMutation = useMutation({
    mutationFn: ({ phone }) => devApi.post('/sessions', { phone }),
    onSuccess(session, { language }) {
      // The running app stops first, so that it cannot store its own session over the new one.
      flushSync(onRestart);
      Object.assign(localStorage, buildAppStorage({ session, language }));
    },
  });
  const loginsByCompany = Object.groupBy(loginsQuery.data?.items ?? [], login => login.companyName);

  return (
    <Section title="Test logins" error={loginsQuery.error ?? signInMutation.error}>
      {Object.entries(loginsByCompany).map(([companyName, logins]) => (
        <Fragment key={companyName}>
          <h3>{companyName}</h3>
          <div className="logins">
            {logins.map(login => (
              <button
                key={login.phone}
                disabled={signInMutation.isPending}
                onClick={() => signInMutation.mutate(login)}
              >
                {login.name} · {login.role}
                <small>{login.phone}</small>
              </button>
            ))}
          </div>
        </Fragment>
      ))}
    </Section>
  );
}
