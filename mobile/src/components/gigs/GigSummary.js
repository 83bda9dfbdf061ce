import { formatYuan } from '@lingban/domain/money';
import { formatPosition } from '@lingban/domain/sites/coordinates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText, OutlineIcon } from '../ui';
import { GigStatus } from './GigStatus';

function DetailLine({ icon, text }) {
  return (
    <View className="flex-row items-center gap-2">
      <OutlineIcon name={icon} size={16} color="tertiary" />
      <AppText color="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** With `assignment`, shows that status in place of the task's. */
export function GigSummary({ task, assignment }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { title, description, mode, partnerName, siteName, fee, workerCount, headcount } = task;
  return (
    <View className="gap-2 rounded-xl bg-surface p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="title" className="shrink">
          {title}
        </AppText>
        <GigStatus kind={assignment ? 'assignment' : 'task'} status={(assignment ?? task).status} />
      </View>
      {fee && (
        <DetailLine icon="credit-card" text={t(`gigs.task.fees.${mode}`, { amount: formatYuan(fee) })} />
      )}
      <DetailLine icon="calendar" text={formatDateRange(task.start, task.end)} />
      <DetailLine
        icon="map-pin"
        text={siteName ?? formatPosition({ lat: task.siteLat, lng: task.siteLng })}
      />
      <DetailLine
        icon="users"
        text={joinDetails(t('gigs.task.signUps', { workerCount, headcount }), t(`gigs.modes.${mode}`))}
      />
      {partnerName && <DetailLine icon="link" text={partnerName} />}
      {description && <AppText className="pt-1">{description}</AppText>}
    </View>
  );
}
