export function Section({ title, error, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && <p role="alert">{error.response?.data?.message ?? error.message}</p>}
    </section>
  );
}
