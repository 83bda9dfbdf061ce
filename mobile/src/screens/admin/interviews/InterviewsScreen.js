import { addDays, getLaterDate, getWeekStart } from '@lingban/domain/dates';
import { formatInterviewHours, formatInterviewTime } from '@lingban/domain/recruiting/interviews';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  IconAction,
  PagedList,
  PeriodSelector,
  ScreenLayout,
  SegmentedControl,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useInterviews } from '../../../services/interviews.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';
import { InterviewItem } from './InterviewItem';

export function InterviewsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { formatDateRange, formatWeekdayDate } = useFormatters();
  const { isManager } = useSession();
  const today = useToday();
  const [period, setPeriod] = useState('day');
  const [date, setDate] = useState(today);
  const isWeek = period === 'week';
  const dayCount = isWeek ? 7 : 1;
  const from = isWeek ? getWeekStart(date) : date;
  const to = addDays(from, dayCount - 1);
  const interviewsQuery = useInterviews({ from, to });

  const addAction = isManager && {
    label: t('interviews.add'),
    onPress: () => navigation.navigate('InterviewForm', { date: getLaterDate(from, today) }),
  };
  const toolbar = (
    <>
      <SegmentedControl
        options={buildTranslatedOptions(t, 'interviews.periods', ['day', 'week'])}
        value={period}
        onChange={setPeriod}
      />
      <PeriodSelector
        label={isWeek ? formatDateRange(from, to) : formatWeekdayDate(date)}
        onStep={direction => setDate(addDays(date, direction * dayCount))}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('menu.interviews')}
      actions={addAction && <IconAction icon="plus" {...addAction} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={interviewsQuery}
        empty={
          <EmptyPlaceholder
            icon="calendar"
            title={t(`interviews.emptyTitles.${period}`)}
            action={addAction}
          />
        }
        renderItem={interview => (
          <InterviewItem
            interview={interview}
            title={`${interview.candidateName} · ${interview.positionTitle}`}
            detail={isWeek ? formatInterviewTime(interview, i18n.language) : formatInterviewHours(interview)}
          />
        )}
      />
    </ScreenLayout>
  );
}
