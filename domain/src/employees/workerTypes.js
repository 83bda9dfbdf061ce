export const WORKER_TYPES = ['fulltime', 'temp', 'dispatched', 'parttime', 'outsourced', 'posted'];
export const EMPLOYEE_STATUSES = ['onboarding', 'active', 'leaving', 'left'];
export const PAY_BASES = ['monthly', 'daily', 'hourly'];
export const ID_TYPES = ['resident_id', 'passport', 'residence_permit'];
export const PARTNER_KINDS = ['agency', 'vendor'];
export const PARTNER_WORKER_TYPES = ['dispatched', 'outsourced'];

// The fields that are dated by month, and those that are dated by day.
export const TERMS_FIELDS = ['workerType', 'payrollTreatment', 'taxCity'];
export const PAY_RATE_FIELDS = ['payBasis', 'baseSalary'];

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
