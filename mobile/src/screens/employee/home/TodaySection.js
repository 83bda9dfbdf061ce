import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { CurrentShiftItem } from '../clock/CurrentShiftItem';
import { FirstDayAlert } from '../clock/FirstDayAlert';
import { useAttendanceClock } from '../clock/useAttendanceClock';

export function TodaySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useFormatters();
  const { clockState, query, isBeforeFirstDay } = useAttendanceClock();
  const { workDate, nextKind } = clockState;

  if (isBeforeFirstDay) {
    return <FirstDayAlert />;
  }
  return (
    <ListSection title={formatWeekdayDate(workDate)}>
      <CurrentShiftItem clockState={clockState} query={query} />
      <View className="p-4">
        <ActionButton
          icon="map-pin"
          label={t(`attendance.home.actions.${nextKind}`)}
          onPress={() => navigation.navigate('ClockIn')}
        />
      </View>
    </ListSection>
  );
}
