import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, MetricPanel } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useShareDownload } from '../../../services/files.service';

export function BankFileSummary({ bankFile }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const shareDownload = useShareDownload();
  const { id, reference, layout, createdAt, lineCount, totalAmount, pendingCount, sentCount, failedCount } =
    bankFile;
  const canExport = pendingCount === lineCount;
  return (
    <>
      <ListSection note={canExport && t('payments.bank.exportNote')}>
        <ListItem
          title={t('payments.bank.fileName', { reference })}
          subtitle={`${t(`payments.bank.layouts.${layout}`)}\n${formatDateTime(createdAt)}`}
          value={formatYuan(totalAmount)}
        />
        {canExport && (
          <ListItem
            icon="share"
            color="accent"
            title={t('payments.bank.export')}
            disabled={shareDownload.isPending}
            onPress={() =>
              shareDownload.mutate({ url: `/bank-files/${id}/export`, name: `${reference}.xlsx` })
            }
          />
        )}
      </ListSection>
      <MetricPanel
        metrics={[
          { label: t('payments.bank.awaitingResults'), value: pendingCount },
          { label: t('payments.statuses.sent'), value: sentCount },
          { label: t('payments.statuses.failed'), value: failedCount },
        ]}
      />
    </>
  );
}
