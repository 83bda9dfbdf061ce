import { useShareDownload } from '../../../services/files.service';

/** `exportAttendance({ month, departmentId?, partnerId? }, fileName)` opens the share sheet with the workbook. */
export function useAttendanceExport() {
  const { mutate, isPending } = useShareDownload();
  return {
    isExporting: isPending,
    exportAttendance: (params, fileName) =>
      mutate({ url: '/attendance-summaries/export', params, name: fileName }),
  };
}
