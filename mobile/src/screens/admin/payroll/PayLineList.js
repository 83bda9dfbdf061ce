import { getYear } from '@lingban/domain/dates';
import { formatYuan } from '@lingban/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { PayLineStatus } from '../../../components/payslips/PayLineStatus';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { AppText, OutlineIcon, PagedList } from '../../../components/ui';
import { usePayLines } from '../../../services/payrollRuns.service';
import { joinDetails } from '../../../utils/joinDetails';

const AMOUNT_FIELDS = ['gross', 'siEmployee', 'hfEmployee', 'tax'];
// The window width, at font scale 1, from which the four amounts fit in one row.
const MIN_FOUR_COLUMN_WIDTH = 320;

function listLineNotes(t, { blockers, flags, previousGross }) {
  const notes = [...blockers, ...flags].map(code => t(`payroll.flags.${code}`));
  if (flags.length > 0 && previousGross) {
    notes.push(t('payroll.lines.previousGross', { amount: formatYuan(previousGross) }));
  }
  return notes;
}

function AmountGrid({ line }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnClass = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 'min-w-[24%] grow' : 'w-1/2';
  return (
    <View className="flex-row flex-wrap gap-y-1">
      {AMOUNT_FIELDS.map(field => (
        <View key={field} className={`pr-1 ${columnClass}`}>
          <AppText variant="caption" color="secondary">
            {t(`payroll.shortFields.${field}`)}
          </AppText>
          <AppText variant="caption">{formatYuan(line[field])}</AppText>
        </View>
      ))}
    </View>
  );
}

function PayLineItem({ line, onPress }) {
  const { t } = useTranslation();
  const notes = listLineNotes(t, line);
  return (
    <Pressable role="button" onPress={onPress} className="gap-2 px-4 py-3 active:bg-fill">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="strong">{line.employeeName}</AppText>
          {line.runState === 'approved' && <PayLineStatus line={line} />}
        </View>
        <AppText variant="caption" color="secondary">
          {t('payroll.shortFields.net')}
        </AppText>
        <AppText variant="strong" color={Number(line.net) < 0 ? 'danger' : 'primary'}>
          {formatYuan(line.net)}
        </AppText>
        <OutlineIcon name="chevron-right" size={18} color="tertiary" />
      </View>
      <AmountGrid line={line} />
      {notes.length > 0 && (
        <AppText variant="footnote" color="warning">
          {joinDetails(...notes)}
        </AppText>
      )}
      {line.failureReason && (
        <AppText variant="footnote" color="danger">
          {line.failureReason}
        </AppText>
      )}
    </Pressable>
  );
}

export function PayLineList({ runId, filters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linesQuery = usePayLines(runId, filters);
  const isFiltered = Object.values(filters).some(Boolean);

  function openLine({ id, employeeId, payDate }) {
    if (filters.blocker === 'missing_opening_balance') {
      navigation.navigate('OpeningBalanceForm', { employeeId, taxYear: getYear(payDate) });
    } else {
      navigation.navigate('PayLine', { payLineId: id });
    }
  }

  return (
    <PagedList
      query={linesQuery}
      renderItem={line => <PayLineItem line={line} onPress={() => openLine(line)} />}
      empty={<SearchPlaceholder isFiltered={isFiltered} icon="users" title={t('payroll.lines.empty')} />}
    />
  );
}
