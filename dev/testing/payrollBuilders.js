import { getMonthEnd, toInstant } from '@lingban/domain/dates';

/** Social insurance 10.5% and housing fund 7% in Shanghai, with limits that clamp no usual salary. */
export function createSimpleRates(admin, fields = {}) {
  return admin.post('/contribution-rates', {
    city: '上海',
    effectiveFrom: '2026-01-01',
    siRate: '0.105',
    hfRate: '0.07',
    baseMin: '2000',
    baseMax: '50000',
    ...fields,
  });
}

export async function listRunLines(manager, run, filters) {
  return (await manager.get(`/payroll-runs/${run.id}/lines`, { limit: 500, ...filters })).items;
}

export function approveRun(manager, { id, revision }) {
  return manager.post(`/payroll-runs/${id}/approve`, { revision });
}

export function setZeroOpeningBalances(manager, { id, revision }) {
  return manager.post(`/payroll-runs/${id}/zero-opening-balances`, { revision });
}

/** Moves the clock to the last day of `month`, and returns its draft with `lines`. */
export async function createMonthEndDraft(backend, manager, month, fields = {}) {
  await backend.setTime(toInstant(getMonthEnd(month), '20:00'));
  const run = await manager.post('/payroll-runs', { month, ...fields });
  return { ...run, lines: await listRunLines(manager, run) };
}

export async function approveMonth(backend, manager, month, fields) {
  const draft = await createMonthEndDraft(backend, manager, month, fields);
  return { ...draft, ...(await approveRun(manager, draft)) };
}
