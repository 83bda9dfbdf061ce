import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssignmentItem } from '../../../components/gigs';
import { ActionButton, ListSection } from '../../../components/ui';
import { useGigOverview } from '../../../services/gigAssignments.service';
import { useRefetchOnFocus } from '../../../services/useRefetchOnFocus';
import { useToday } from '../../../utils/useToday';
import { isUpcomingAssignment } from '../gigs/isUpcomingAssignment';

/** Drawn from the cache, so that a gig's clock-in can be reached from a cold start without a connection. */
export function CurrentGigsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const overviewQuery = useGigOverview();
  const overview = overviewQuery.data;
  useRefetchOnFocus(overviewQuery);

  if (!overview?.assignments.length) {
    return null;
  }
  return (
    <ListSection title={t('gigs.worker.tabs.own')}>
      {overview.assignments.map(assignment => (
        <View key={assignment.id}>
          <AssignmentItem
            assignment={assignment}
            onPress={() => navigation.navigate('Gig', { taskId: assignment.taskId })}
          />
          {!isUpcomingAssignment(assignment, today) && (
            <ActionButton
              icon="map-pin"
              variant="secondary"
              label={t('gigs.worker.clock')}
              onPress={() => navigation.navigate('GigClockIn', { taskId: assignment.taskId })}
              className="mx-4 mb-4"
            />
          )}
        </View>
      ))}
    </ListSection>
  );
}
