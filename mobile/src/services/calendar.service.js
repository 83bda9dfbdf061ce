import { useApiMutation, useApiQuery } from './apiHooks';

export function useCalendarYear(year) {
  return useApiQuery(`/calendar-years/${year}`);
}

export function useSaveCalendarDays() {
  return useApiMutation((httpClient, days) => httpClient.put('/calendar-days', { days }));
}

export function useCompleteCalendarYear() {
  return useApiMutation((httpClient, year) => httpClient.post(`/calendar-years/${year}/complete`));
}
