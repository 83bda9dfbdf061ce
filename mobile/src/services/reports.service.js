import { useApiQuery } from './apiHooks';

export function useLabourCostReport() {
  return useApiQuery('/reports/labour-cost');
}

/** Without `month`, covers the last 12 months. */
export function useLabourCostBreakdown(month) {
  return useApiQuery('/reports/labour-cost/breakdown', { month });
}

export function useTurnoverReport() {
  return useApiQuery('/reports/turnover');
}

export function useOvertimeReport() {
  return useApiQuery('/reports/overtime');
}

export function useRecruitingReport() {
  return useApiQuery('/reports/recruiting');
}

/** `data` is `{ labourCost, turnover, overtime, recruiting }`. */
export function useReports() {
  return useApiQuery('/reports');
}
