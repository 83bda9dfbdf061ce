import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { joinDetails } from '../utils/joinDetails';
import { AppText } from './ui';

function describeChange(t, { label, from, to }) {
  if (from !== null) {
    return t('members.audit.valueChanged', { label, from, to: to ?? t('common.none') });
  }
  return to === null
    ? t('members.audit.fieldChanged', { label })
    : t('members.audit.valueSet', { label, to });
}

/** `subjects` are the names of the people and records that the entry concerns. */
export function AuditEntryItem({ entry, subjects }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const subjectText = joinDetails(...new Set(subjects));
  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <AppText variant="strong">{entry.title}</AppText>
      {subjectText !== '' && <AppText variant="footnote">{subjectText}</AppText>}
      {entry.changes.map(change => (
        <AppText key={change.field} variant="footnote" color="secondary">
          {describeChange(t, change)}
        </AppText>
      ))}
      <AppText variant="footnote" color="secondary">
        {`${formatDateTime(entry.createdAt)} · ${entry.actorName ?? t('members.audit.system')}`}
      </AppText>
    </View>
  );
}
