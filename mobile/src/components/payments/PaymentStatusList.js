import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePayments } from '../../services/payments.service';
import { BottomSheet, EmptyPlaceholder, ListSection, PagedList, QueryBoundary, SearchInput } from '../ui';
import { PaymentItem } from './PaymentItem';

const PREVIEW_ROW_COUNT = 5;

function PaymentListSheet({ title, filter, onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const paymentsQuery = usePayments({ ...filter, search });

  function selectPayment(payment) {
    onClose();
    onSelect(payment);
  }

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <View className="px-4">
        <SearchInput onSearch={setSearch} />
      </View>
      <PagedList
        query={paymentsQuery}
        renderItem={payment => <PaymentItem payment={payment} onPress={selectPayment} />}
        empty={<EmptyPlaceholder title={t('common.noResults')} />}
      />
    </BottomSheet>
  );
}

/** The first payments of `filter`, which is `{ batchId, status }`, with a sheet for all of them. */
export function PaymentStatusList({ title, filter, onSelect }) {
  const { t } = useTranslation();
  const paymentsQuery = usePayments({ ...filter, limit: PREVIEW_ROW_COUNT });
  const [isSheetOpen, setSheetOpen] = useState(false);
  const showAllAction = { label: t('common.all'), onPress: () => setSheetOpen(true) };
  return (
    <>
      <QueryBoundary query={paymentsQuery}>
        {payments => (
          <ListSection title={title} action={paymentsQuery.hasNextPage ? showAllAction : undefined}>
            {payments.map(payment => (
              <PaymentItem key={payment.id} payment={payment} onPress={onSelect} />
            ))}
          </ListSection>
        )}
      </QueryBoundary>
      {isSheetOpen && (
        <PaymentListSheet
          title={title}
          filter={filter}
          onSelect={onSelect}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
