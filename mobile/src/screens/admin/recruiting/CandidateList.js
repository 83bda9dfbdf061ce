import { ACTIVE_STAGES } from '@lingban/domain/recruiting/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { AppText, MenuSheet, PagedList } from '../../../components/ui';
import { useCandidates } from '../../../services/candidates.service';
import { CandidateRow } from './CandidateRow';
import { useStageActions } from './useStageActions';

/** `onRefresh` runs whenever the list is refetched, so that the stage counts stay in step with it. */
export function CandidateList({ filters, header, onRefresh }) {
  const { t } = useTranslation();
  const candidatesQuery = useCandidates(filters);
  const listStageActions = useStageActions();
  const [menuCandidate, setMenuCandidate] = useState(null);
  const hasSwipeHint = ACTIVE_STAGES.includes(filters.stage) && candidatesQuery.data?.length > 0;

  function refetchWithCounts(options) {
    return Promise.all([candidatesQuery.refetch(options), onRefresh(options)]);
  }

  const swipeHint = hasSwipeHint && (
    <AppText variant="caption" color="secondary" className="-mb-2 px-1">
      {t('recruiting.candidate.swipeHint')}
    </AppText>
  );
  const empty = (
    <SearchPlaceholder
      isFiltered={filters.search}
      icon="users"
      title={t('recruiting.candidate.emptyTitle')}
      message={t(`recruiting.candidate.emptyMessages.${filters.stage}`)}
    />
  );

  return (
    <>
      <PagedList
        query={{ ...candidatesQuery, refetch: refetchWithCounts }}
        header={header || swipeHint}
        empty={empty}
        renderItem={candidate => (
          <CandidateRow
            candidate={candidate}
            stageActions={listStageActions(candidate)}
            onOpenMenu={() => setMenuCandidate(candidate)}
          />
        )}
      />
      {menuCandidate && (
        <MenuSheet
          title={menuCandidate.name}
          actions={listStageActions(menuCandidate)}
          onClose={() => setMenuCandidate(null)}
        />
      )}
    </>
  );
}
