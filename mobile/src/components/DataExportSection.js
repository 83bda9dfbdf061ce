import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { useRetryExport } from '../services/dataExports.service';
import { useShareDownload } from '../services/files.service';
import { colors } from '../theme/colors';
import { ListItem, ListSection, ProgressIndicator, StatusIndicator } from './ui';

const STATUS_COLORS = { running: 'accent', ready: 'success', failed: 'danger' };

function MutationItem({ mutation, variables, ...itemProps }) {
  return (
    <ListItem
      {...itemProps}
      color="accent"
      status={mutation.isPending && <ActivityIndicator color={colors.accent} />}
      disabled={mutation.isPending}
      onPress={() => mutation.mutate(variables)}
    />
  );
}

/** One export with its progress, its download or its retry. */
export function DataExportSection({ dataExport, title }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const shareDownload = useShareDownload();
  const retryExport = useRetryExport();
  const { id, status, progressPercent, createdAt, expiresAt, fileName } = dataExport;
  const statusLabel = t(`privacy.export.statuses.${status}`, { progressPercent });

  return (
    <ListSection title={t('privacy.export.requestedAt', { time: formatDateTime(createdAt) })}>
      <ListItem
        title={title}
        subtitle={t(`privacy.export.hints.${status}`, { time: formatDateTime(expiresAt) })}
        status={<StatusIndicator color={STATUS_COLORS[status]} label={statusLabel} />}
      />
      {status === 'running' && (
        <View className="p-4">
          <ProgressIndicator progress={progressPercent / 100} label={title} />
        </View>
      )}
      {status === 'ready' && (
        <MutationItem
          icon="share"
          title={t('privacy.export.share')}
          mutation={shareDownload}
          variables={{ url: `/data-exports/${id}/file`, name: fileName }}
        />
      )}
      {status === 'failed' && (
        <MutationItem icon="refresh-cw" title={t('common.retry')} mutation={retryExport} variables={id} />
      )}
    </ListSection>
  );
}
