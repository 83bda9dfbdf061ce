import { REQUEST_KINDS } from '@lingban/domain/attendance/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { FilterChip, SearchInput } from '../../../components/ui';
import { useAttendanceRequests } from '../../../services/attendanceRequests.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { RequestStatus } from '../../employee/requests/RequestItem';
import { useRequestText } from '../../employee/requests/useRequestText';
import { ReviewActions } from './ReviewActions';
import { SelectionList } from './SelectionList';

/** `status` is "pending" or "closed". */
export function RequestQueue({ status, range, tabs, createAction, ...layoutProps }) {
  const { t } = useTranslation();
  const { getTitle, getSummary } = useRequestText();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState();
  const query = useAttendanceRequests({ status, search, kind, ...range });

  function describeRequest(request) {
    const isPending = request.status === 'pending';
    const summary = getSummary(request);
    return {
      title: `${request.employeeName} · ${getTitle(request)}`,
      subtitle: isPending && !request.canReview ? `${summary}\n${t('approvals.queue.ownRequest')}` : summary,
      status: !isPending && <RequestStatus status={request.status} />,
      isSelectable: isPending && request.canReview,
      screen: 'AttendanceRequest',
      params: { requestId: request.id },
    };
  }

  const toolbar = (
    <>
      {tabs}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchInput placeholder={t('attendance.searchName')} onSearch={setSearch} />
        </View>
        <FilterChip
          label={t('approvals.queue.kind')}
          options={buildTranslatedOptions(t, 'approvals.kinds', REQUEST_KINDS)}
          value={kind}
          onChange={setKind}
        />
      </View>
    </>
  );
  const empty = (
    <SearchPlaceholder
      isFiltered={Boolean(search || kind)}
      title={t(`approvals.queue.emptyTitles.${status}`)}
      message={t('approvals.queue.emptyMessage')}
      action={createAction}
    />
  );
  return (
    <SelectionList
      {...layoutProps}
      toolbar={toolbar}
      query={query}
      empty={empty}
      getItemKey={request => request.id}
      describeItem={describeRequest}
      renderActions={(requests, onDone) => (
        <ReviewActions requestIds={requests.map(request => request.id)} onReviewed={onDone} />
      )}
    />
  );
}
