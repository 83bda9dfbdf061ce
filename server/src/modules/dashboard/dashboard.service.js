import { mergeLayout } from '@lingban/domain/dashboard/layout';
import { waitForAll } from '../../db/waitForAll.js';
import { findDashboardLayout, updateDashboardLayout } from './dashboard.queries.js';
import { WIDGETS } from './widgets/index.js';

function buildDefaultLayout(role) {
  return Object.entries(WIDGETS)
    .filter(([, { roles }]) => roles.includes(role))
    .map(([widget, { isVisibleByDefault }]) => ({ widget, isVisible: isVisibleByDefault }));
}

/** Returns `{ layout, widgets }`. `widgets` maps the key of each visible widget to its data. */
export async function getDashboard(context) {
  const { db, actor } = context;
  const savedLayout = await findDashboardLayout(db, actor.userId);
  const layout = mergeLayout(savedLayout ?? [], buildDefaultLayout(actor.role));
  // Planning the widgets' statements would be a third of the request's work.
  const widgetContext = { ...context, db: db.prepared };
  const visibleKeys = layout.filter(entry => entry.isVisible).map(entry => entry.widget);
  const results = await waitForAll(visibleKeys.map(key => WIDGETS[key].loadData(widgetContext)));
  const widgets = Object.fromEntries(visibleKeys.map((key, index) => [key, results[index]]));
  return { layout, widgets };
}

export async function saveDashboardLayout({ db, actor }, requestedLayout) {
  const layout = mergeLayout(requestedLayout, buildDefaultLayout(actor.role));
  await updateDashboardLayout(db, actor.userId, layout);
  return { layout };
}
