export const EXIT_REASONS = [
  'resignation',
  'mutual_agreement',
  'contract_end',
  'no_fault_dismissal',
  'no_fault_dismissal_without_notice',
  'misconduct_dismissal',
  'unlawful_dismissal',
  'retirement',
];
