import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextReviewDate, listRetainedData } from './retention.js';

const LEAVER_FACTS = {
  employmentEndDate: '2026-03-31',
  lastWorkDate: '2026-03-30',
  lastDocumentDate: '2025-01-05',
  lastPayDate: '2026-04-10',
};

function getEndDates(facts, today) {
  return Object.fromEntries(
    listRetainedData(facts, today).map(({ category, keepUntil }) => [category, keepUntil]),
  );
}

test('retains nothing of a person without records', () => {
  assert.deepEqual(listRetainedData({ lastPayDate: null, lastWorkDate: null }, '2026-04-15'), []);
});

test("counts a leaver's periods from the last day and the last payment", () => {
  assert.deepEqual(getEndDates(LEAVER_FACTS, '2026-04-15'), {
    contact: '2026-05-10',
    documents: '2028-03-31',
    attendance: '2029-03-31',
    pay: '2036-12-31',
    name: '2036-12-31',
  });
});

test('retains a category on its keepUntil date', () => {
  assert.equal(getEndDates(LEAVER_FACTS, '2028-03-31').documents, '2028-03-31');
});

test('releases a category on the day after its keepUntil date', () => {
  assert.deepEqual(Object.keys(getEndDates(LEAVER_FACTS, '2028-04-01')), ['attendance', 'pay', 'name']);
});

test('starts no period while the person is employed', () => {
  assert.deepEqual(getEndDates({ isEmployed: true }, '2026-04-15'), {
    contact: null,
    documents: null,
    attendance: null,
    pay: null,
    name: null,
  });
});

test('retains the payout accounts for as long as pay is owed', () => {
  assert.equal(getEndDates({ ...LEAVER_FACTS, isPayOwed: true }, '2040-01-01').contact, null);
});

test('lists no documents or attendance for an unpaid referrer who has none', () => {
  assert.deepEqual(getEndDates({ isPayOwed: true }, '2026-04-15'), { contact: null, pay: null, name: null });
});

test("retains only the name of someone who handled other people's records", () => {
  assert.deepEqual(getEndDates({ lastReviewDate: '2026-04-01' }, '2026-04-15'), { name: '2029-04-01' });
});

test('schedules the next review for the day after the earliest keepUntil', () => {
  assert.equal(getNextReviewDate(listRetainedData(LEAVER_FACTS, '2026-04-15'), '2026-04-15'), '2026-05-11');
});

test('reviews open-ended retention daily', () => {
  assert.equal(getNextReviewDate([{ category: 'contact', keepUntil: null }], '2026-04-15'), '2026-04-16');
});
