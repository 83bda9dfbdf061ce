export const colors = {
  page: '#F4F5F7',
  surface: '#FFFFFF',
  fill: '#EAECF0',
  line: '#E4E7EC',
  outline: '#D0D5DD',
  backdrop: 'rgba(16, 24, 40, 0.45)',
  primary: '#101828',
  secondary: '#475467',
  tertiary: '#667085',
  accent: '#4F46E5',
  'accent-soft': '#EEF2FF',
  success: '#067647',
  'success-soft': '#ECFDF3',
  warning: '#B54708',
  'warning-soft': '#FFFAEB',
  danger: '#B42318',
  'danger-soft': '#FEF3F2',
  transparent: 'transparent',
};

/** The series of a chart, in order. They differ in lightness, and avoid the status colours. */
export const CHART_COLORS = [colors.accent, '#A5B4FC', colors.primary];
