import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction, MenuSheet, useConfirmation } from '../../../components/ui';
import { useDiscardDrafts } from '../../../services/schedule.service';
import { CopyWeekSheet } from './CopyWeekSheet';
import { ScheduleRuleSheet } from './ScheduleRuleSheet';

/** The header's buttons, with the sheets that they open. */
export function ScheduleActions({ scope, scheduleRule, draftDayCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const discardDrafts = useDiscardDrafts();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('scheduling.discard.title', { count: draftDayCount }),
      message: t('scheduling.discard.message'),
      confirmLabel: t('scheduling.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardDrafts.mutate(scope);
    }
  }

  const menuActions = [
    { icon: 'copy', label: t('scheduling.copy.title'), onPress: () => setSheetName('copy') },
    scheduleRule && {
      icon: 'sliders',
      label: t('scheduling.limits.title'),
      onPress: () => setSheetName('limits'),
    },
    { icon: 'layers', label: t('menu.shiftTemplates'), onPress: () => navigation.navigate('ShiftTemplates') },
    draftDayCount > 0 && {
      icon: 'rotate-ccw',
      label: t('scheduling.discard.action'),
      isDestructive: true,
      onPress: confirmDiscard,
    },
  ];
  return (
    <>
      <IconAction
        icon="plus"
        label={t('scheduling.entry.title')}
        onPress={() => navigation.navigate('ShiftEntry', scope)}
      />
      <IconAction icon="more-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && (
        <MenuSheet title={t('menu.schedule')} actions={menuActions} onClose={closeSheet} />
      )}
      {sheetName === 'copy' && <CopyWeekSheet scope={scope} onClose={closeSheet} />}
      {sheetName === 'limits' && <ScheduleRuleSheet scheduleRule={scheduleRule} onClose={closeSheet} />}
    </>
  );
}
