export function formatDistance(t, distanceM) {
  return distanceM < 1000
    ? t('attendance.location.metres', { value: Math.round(distanceM) })
    : t('attendance.location.kilometres', { value: (distanceM / 1000).toFixed(1) });
}
