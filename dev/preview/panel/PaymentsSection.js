import { useMutation } from '@tanstack/react-query';
import { devApi } from './devApi.js';
import { usePolledQuery, useSessionToken } from './hooks.js';
import { Section } from './Section.js';

const BEHAVIOR_LABELS = {
  succeed: 'Succeeds',
  refuse: 'Is refused',
  timeout: 'Times out',
  drop_response: 'Pays, no response',
};

export function PaymentsSection() {
  const isSignedIn = Boolean(useSessionToken());
  const accountsQuery = usePolledQuery('/payment-accounts', { enabled: isSignedIn });
  const credentialsMutation = useMutation({ mutationFn: () => devApi.post('/payment-credentials') });
  const confirmationMutation = useMutation({
    mutationFn: async () => {
      await devApi.post('/wechat-confirmations');
      await devApi.post('/jobs/reconcile-payments');
    },
  });
  const behaviorMutation = useMutation({
    mutationFn: ({ account, behavior }) =>
      devApi.put(`/payment-accounts/${encodeURIComponent(account)}`, { behavior }),
    onSuccess: () => accountsQuery.refetch(),
  });

  if (!isSignedIn) {
    return (
      <Section title="Payments">
        <small>Sign in to a company to choose the result of its transfers.</small>
      </Section>
    );
  }

  return (
    <Section
      title="Payments"
      error={
        accountsQuery.error ??
        credentialsMutation.error ??
        confirmationMutation.error ??
        behaviorMutation.error
      }
    >
      <div className="controls">
        <button disabled={credentialsMutation.isPending} onClick={() => credentialsMutation.mutate()}>
          Add test payment credentials
        </button>
        <button disabled={confirmationMutation.isPending} onClick={() => confirmationMutation.mutate()}>
          Accept WeChat transfers
        </button>
      </div>
      {credentialsMutation.isSuccess && <p role="status">The company can pay through the test providers.</p>}
      <ul>
        {accountsQuery.data?.items.map(({ name, account, behavior }) => (
          <li key={`${name} ${account}`}>
            <span>
              {name}
              <small>{account}</small>
            </span>
            <select
              aria-label={`Transfer to ${account}`}
              value={behavior}
              onChange={event => behaviorMutation.mutate({ account, behavior: event.target.value })}
            >
              {Object.entries(BEHAVIOR_LABELS).map(([value, label]) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </select>
          </li>
        ))}
      </ul>
    </Section>
  );
}
