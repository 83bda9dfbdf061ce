import { useMutation } from '@tanstack/react-query';
import { devApi } from './devApi.js';
import { usePolledQuery } from './hooks.js';
import { Section } from './Section.js';

export function JobsSection() {
  const jobsQuery = usePolledQuery('/jobs');
  const jobMutation = useMutation({ mutationFn: name => devApi.post(`/jobs/${name}`) });

  return (
    <Section title="Scheduled jobs" error={jobsQuery.error ?? jobMutation.error}>
      <div className="controls">
        {jobsQuery.data?.items.map(({ name }) => (
          <button key={name} disabled={jobMutation.isPending} onClick={() => jobMutation.mutate(name)}>
            {name}
          </button>
        ))}
      </div>
      {jobMutation.isSuccess && <p role="status">Ran {jobMutation.variables}.</p>}
    </Section>
  );
}
