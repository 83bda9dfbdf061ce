import { useTranslation } from 'react-i18next';
import { useShareDownload } from '../../../services/files.service';

/** `exportAttendance({ month, departmentId?, partnerId? })` opens the share sheet with the workbook. */
export function useAttendanceExport() {
  const { t } = useTranslation();
  const { mutate, isPending } = useShareDownload();
  return {
    isExporting: isPending,
    exportAttendance: params =>
      mutate({ url: '/attendance-summaries/export', params, name: t('attendance.summary.fileName', params) }),
  };
}
