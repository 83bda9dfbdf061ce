import { useApiMutation, useApiQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function useCalendarYear(year) {
  return useApiQuery(`/calendar-years/${year}`);
}

export function useSaveCalendarDays() {
  return useApiMutation((httpClient, days) =>
    httpClient.put('/calendar-days', { days }, BULK_REQUEST_CONFIG),
  );
}

export function useCompleteCalendarYear() {
  return useApiMutation((httpClient, year) => httpClient.post(`/calendar-years/${year}/complete`));
}
