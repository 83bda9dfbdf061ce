import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { ListItem } from '../ui';
import { GigStatus } from './GigStatus';

export function AssignmentItem({ assignment: { title, start, end, site, status }, onPress }) {
  const { formatDateRange } = useFormatters();
  return (
    <ListItem
      title={title}
      subtitle={joinDetails(formatDateRange(start, end), site.name)}
      status={<GigStatus kind="assignment" status={status} />}
      onPress={onPress}
    />
  );
}
