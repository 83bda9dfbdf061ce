import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, ListItem, ListSection } from '../../../../components/ui';

const MAX_SUMMARY_NAMES = 2;

function summarizeGroup(t, { count, records }) {
  if (count === 1) {
    return `${records[0].name} · ${records[0].detail}`;
  }
  const allNames = [...new Set(records.map(record => record.name))];
  const names = allNames.slice(0, MAX_SUMMARY_NAMES).join(t('common.listSeparator'));
  return allNames.length > MAX_SUMMARY_NAMES ? t('dashboard.tasks.namesAndOthers', { names }) : names;
}

function TaskGroupSheet({ group, onOpen, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <ActionButton
      variant="secondary"
      label={t('dashboard.tasks.viewAll', { taskCount: group.count })}
      onPress={() => onOpen(group.listTarget)}
    />
  );
  return (
    <BottomSheet title={group.title} footer={footer} onClose={onClose}>
      <ListSection>
        {group.records.map(record => (
          <ListItem
            key={record.id}
            title={record.name}
            subtitle={record.detail}
            onPress={() => onOpen(record.target)}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}

export function TasksWidget({ title, data: groups }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedGroup, setSelectedGroup] = useState(null);

  function openTarget({ screen, params }) {
    setSelectedGroup(null);
    navigation.navigate(screen, params);
  }

  return (
    <>
      <ListSection title={title}>
        {groups.length === 0 && (
          <ListItem icon="check-circle" color="secondary" title={t('dashboard.tasks.empty')} />
        )}
        {groups.map(group => (
          <ListItem
            key={group.kind}
            icon={group.icon}
            title={group.title}
            subtitle={summarizeGroup(t, group)}
            value={group.count}
            onPress={() =>
              group.count === 1 ? openTarget(group.records[0].target) : setSelectedGroup(group)
            }
          />
        ))}
      </ListSection>
      {selectedGroup && (
        <TaskGroupSheet group={selectedGroup} onOpen={openTarget} onClose={() => setSelectedGroup(null)} />
      )}
    </>
  );
}
