import { mergeLayout } from '@lingban/domain/dashboard/layout';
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
  const widgets = {};
  for (const { widget } of layout.filter(entry => entry.isVisible)) {
    widgets[widget] = await WIDGETS[widget].loadData(context);
  }
  return { layout, widgets };
}

export async function saveDashboardLayout({ db, actor }, requestedLayout) {
  const layout = mergeLayout(requestedLayout, buildDefaultLayout(actor.role));
  await updateDashboardLayout(db, actor.userId, layout);
  return { layout };
}
