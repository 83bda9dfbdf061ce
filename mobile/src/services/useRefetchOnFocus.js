import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refetches a query whenever its screen gains focus. QueryBoundary already does this for its own query. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
