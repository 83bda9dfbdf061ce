import { QueryBoundary, ScreenLayout } from './ui';

/** For a screen that needs its data to draw its own frame, such as a form with stored values. */
export function QueryScreen({ title, query, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScreenLayout title={title}>
      <QueryBoundary query={query} />
    </ScreenLayout>
  );
}
