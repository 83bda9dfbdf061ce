import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssignmentItem } from '../../../components/gigs';
import { ActionButton, ListSection } from '../../../components/ui';
import { useGigOverview } from '../../../services/gigAssignments.service';

/** Drawn from the cache, so that a gig's clock-in can be reached from a cold start without a connection. */
export function CurrentGigsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: overview, refetch } = useGigOverview();

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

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
          <ActionButton
            icon="map-pin"
            variant="secondary"
            label={t('gigs.worker.clock')}
            onPress={() => navigation.navigate('GigClockIn', { taskId: assignment.taskId })}
            className="mx-4 mb-4"
          />
        </View>
      ))}
    </ListSection>
  );
}
