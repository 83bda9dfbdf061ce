import { useApiQuery } from './apiHooks';

export function useOperator() {
  return useApiQuery('/operator');
}
