import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction, InlineAlert, SegmentedControl } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { NewRequestSheet } from '../../employee/requests/NewRequestSheet';
import { RequestQueue } from './RequestQueue';
import { UndecidedDayQueue } from './UndecidedDayQueue';

const TABS = ['pending', 'days', 'closed'];

/** The route's `from` and `to` limit the queue to the dates of a payroll run. */
export function ApprovalsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { tab = 'pending', from, to } = route.params ?? {};
  const [isMenuOpen, setMenuOpen] = useState(false);
  const createAction = { label: t('approvals.queue.enter'), onPress: () => setMenuOpen(true) };

  const queueProps = {
    title: t('menu.approvals'),
    actions: <IconAction icon="plus" {...createAction} />,
    range: { from, to },
    tabs: (
      <SegmentedControl
        options={buildTranslatedOptions(t, 'approvals.queue.tabs', TABS)}
        value={tab}
        onChange={nextTab => navigation.setParams({ tab: nextTab })}
      />
    ),
    header: from && to && (
      <InlineAlert
        message={t('approvals.queue.rangeHint', { range: formatDateRange(from, to) })}
        action={{
          label: t('approvals.queue.showAllDates'),
          onPress: () => navigation.setParams({ from: undefined, to: undefined }),
        }}
      />
    ),
  };
  return (
    <>
      {tab === 'days' ? (
        <UndecidedDayQueue {...queueProps} />
      ) : (
        <RequestQueue key={tab} status={tab} createAction={createAction} {...queueProps} />
      )}
      {isMenuOpen && <NewRequestSheet title={createAction.label} onClose={() => setMenuOpen(false)} />}
    </>
  );
}
