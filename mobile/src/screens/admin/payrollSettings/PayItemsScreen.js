import { formatYuan } from '@lingban/domain/money';
import { PAY_ITEM_KINDS } from '@lingban/domain/payroll/payItemKinds';
import { PAY_ITEM_STATUSES } from '@lingban/domain/payroll/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import {
  FilterChip,
  IconAction,
  PagedList,
  ScreenLayout,
  SearchInput,
  StatusIndicator,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePayItems } from '../../../services/payItems.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useMonthRangeFormatter } from './useMonthRangeFormatter';

const STATUS_COLORS = { pending: 'warning', approved: 'accent', paid: 'success' };

function PayItemRow({ payItem }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const formatMonthRange = useMonthRangeFormatter();
  const { name, employeeName, kind, amount, month, isRecurring, toMonth, status } = payItem;
  const months = isRecurring ? formatMonthRange(month, toMonth) : formatMonth(month);
  return (
    <NavigationItem
      title={name}
      subtitle={`${employeeName} · ${months}`}
      value={formatYuan(PAY_ITEM_KINDS[kind].isDeduction ? `-${amount}` : amount)}
      status={
        isRecurring ? (
          <StatusIndicator label={t('payrollSettings.items.monthly')} />
        ) : (
          <StatusIndicator
            label={t(`payrollSettings.items.statuses.${status}`)}
            color={STATUS_COLORS[status]}
          />
        )
      }
      screen="PayItemForm"
      params={{ payItem }}
    />
  );
}

export function PayItemsScreen({ navigation, route }) {
  const { employeeId, status: initialStatus } = route.params ?? {};
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(initialStatus);
  const payItemsQuery = usePayItems({ employeeId, status, search });
  const createAction = {
    label: t('payrollSettings.items.add'),
    onPress: () => navigation.navigate('PayItemForm', { employeeId }),
  };

  const toolbar = (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchInput onSearch={setSearch} />
      </View>
      <FilterChip
        label={t('payrollSettings.items.status')}
        options={buildTranslatedOptions(t, 'payrollSettings.items.statuses', PAY_ITEM_STATUSES)}
        value={status}
        onChange={setStatus}
      />
    </View>
  );
  return (
    <ScreenLayout
      title={t('menu.payItems')}
      actions={<IconAction icon="plus" {...createAction} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={payItemsQuery}
        renderItem={payItem => <PayItemRow payItem={payItem} />}
        empty={
          <SearchPlaceholder
            isFiltered={Boolean(search || status)}
            icon="plus-circle"
            title={t('payrollSettings.items.emptyTitle')}
            message={t('payrollSettings.items.emptyMessage')}
            action={createAction}
          />
        }
      />
    </ScreenLayout>
  );
}
