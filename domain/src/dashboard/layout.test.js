import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeLayout, moveWidget } from './layout.js';

const tasks = { widget: 'tasks', isVisible: true };
const headcount = { widget: 'headcount', isVisible: true };
const interviews = { widget: 'interviews', isVisible: true };
const hiddenInterviews = { widget: 'interviews', isVisible: false };

test('keeps the saved order and visibility', () => {
  assert.deepEqual(mergeLayout([hiddenInterviews, tasks], [tasks, interviews]), [hiddenInterviews, tasks]);
});

test('appends a widget that the saved layout lacks', () => {
  assert.deepEqual(mergeLayout([headcount], [tasks, headcount]), [headcount, tasks]);
});

test('omits a saved widget that is unavailable', () => {
  assert.deepEqual(mergeLayout([headcount, interviews], [interviews]), [interviews]);
});

test('lists a repeated widget once', () => {
  assert.deepEqual(mergeLayout([tasks, tasks], [tasks]), [tasks]);
});

test('moves a widget to a later index', () => {
  assert.deepEqual(moveWidget([tasks, headcount, interviews], 0, 1), [headcount, tasks, interviews]);
});
