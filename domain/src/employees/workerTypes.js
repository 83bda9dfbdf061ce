export const WORKER_TYPES = ['fulltime', 'temp', 'dispatched', 'parttime', 'outsourced', 'posted'];
export const EMPLOYEE_STATUSES = ['onboarding', 'active', 'leaving', 'left'];
export const PAY_BASES = ['monthly', 'daily', 'hourly'];
export const ID_TYPES = ['resident_id', 'passport', 'residence_permit'];

// full: wages and every contribution. injury_only: wages and the employer's injury insurance.
// excluded: paid by a partner, so no pay line.
export const PAYROLL_TREATMENTS = ['full', 'injury_only', 'excluded'];

export const DEFAULT_PAYROLL_TREATMENTS = {
  fulltime: 'full',
  temp: 'full',
  posted: 'full',
  parttime: 'injury_only',
  dispatched: 'excluded',
  outsourced: 'excluded',
};
