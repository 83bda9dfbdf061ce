import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout, SearchInput } from '../../../components/ui';
import { PayLineList } from './PayLineList';
import { useDraftRefresh } from './useDraftRefresh';

/** The lines of a run that have one review `flag` or one `blocker`. */
export function PayLinesScreen({ route }) {
  const { runId, flag, blocker } = route.params;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  useDraftRefresh(blocker && runId);
  return (
    <ScreenLayout
      title={t(`payroll.flags.${flag ?? blocker}`)}
      toolbar={<SearchInput onSearch={setSearch} />}
      isScrollable={false}
    >
      <PayLineList runId={runId} filters={{ flag, blocker, search }} />
    </ScreenLayout>
  );
}
