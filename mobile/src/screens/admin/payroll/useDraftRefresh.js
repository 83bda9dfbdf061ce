import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useRecalculateRun } from '../../../services/payrollRuns.service';

/**
 * A draft's inputs are edited on other screens, so it is calculated again whenever HR comes back to it.
 * `draftId` is falsy for a run that is not a draft.
 */
export function useDraftRefresh(draftId, { includesFirstFocus = false } = {}) {
  const { mutate, isIdle, isPending } = useRecalculateRun(draftId);
  const isStaleRef = useRef(includesFirstFocus);
  const refreshDraft = useCallback(() => mutate({}), [mutate]);

  useFocusEffect(
    useCallback(() => {
      if (draftId && isStaleRef.current) {
        refreshDraft();
      }
      isStaleRef.current = Boolean(draftId);
    }, [draftId, refreshDraft]),
  );
  return { refreshDraft, isRefreshing: isPending || (includesFirstFocus && isIdle) };
}
