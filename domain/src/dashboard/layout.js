// A layout is `[{ widget, isVisible }]` in display order.
import { z } from 'zod';
import { indexBy } from '../collections.js';

const layoutEntrySchema = z.object({ widget: z.string().regex(/^\w{1,50}$/), isVisible: z.boolean() });

export const dashboardLayoutSchema = z.object({ layout: z.array(layoutEntrySchema).max(100) });

/** Returns each widget of `defaultLayout` once: the saved ones as saved, then those that are new. */
export function mergeLayout(savedLayout, defaultLayout) {
  const savedEntries = indexBy(savedLayout, entry => entry.widget);
  const availableWidgets = defaultLayout.map(entry => entry.widget);
  return [
    ...[...savedEntries.values()].filter(entry => availableWidgets.includes(entry.widget)),
    ...defaultLayout.filter(entry => !savedEntries.has(entry.widget)),
  ];
}

export function moveWidget(layout, fromIndex, toIndex) {
  const otherEntries = layout.filter((entry, index) => index !== fromIndex);
  return [...otherEntries.slice(0, toIndex), layout[fromIndex], ...otherEntries.slice(toIndex)];
}

export function toggleWidget(layout, widget) {
  return layout.map(entry => (entry.widget === widget ? { widget, isVisible: !entry.isVisible } : entry));
}
