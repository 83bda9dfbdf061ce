import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useReferralLink() {
  return useApiQuery('/referral-link');
}

export function useReferrals(filters) {
  return usePagedQuery('/referrals', filters);
}

export function useRewardTotals(filters) {
  return useApiQuery('/referrals/totals', filters);
}

export function useReferral(referralId) {
  return useApiQuery(`/referrals/${referralId}`);
}

export function useApproveReward(referralId) {
  return useApiMutation(httpClient => httpClient.post(`/referrals/${referralId}/approve`));
}
