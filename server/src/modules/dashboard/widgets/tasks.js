import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { waitForAll } from '../../../db/waitForAll.js';
import { translateMessage } from '../../../i18n/translate.js';
import { selectFirstRecords } from '../dashboard.queries.js';
import { TASK_KINDS } from '../tasks/index.js';

const MAX_LISTED_RECORDS = 10;

async function loadTaskGroup({ db, language }, taskKind) {
  const { kind, icon, listTarget, statement, getTarget, formatName = record => record.name } = taskKind;
  const { count, records } = await selectFirstRecords(db, statement, MAX_LISTED_RECORDS);
  return {
    kind,
    icon,
    title: translateMessage(language, `task_${kind}`),
    count,
    listTarget,
    records: records.map(record => ({
      id: record.id,
      name: formatName(record, language),
      detail: translateMessage(language, `task_${kind}_detail`, record),
      target: getTarget(record),
    })),
  };
}

async function loadTaskGroups(context) {
  const groups = await waitForAll(TASK_KINDS.map(taskKind => loadTaskGroup(context, taskKind)));
  return groups.filter(group => group.count > 0);
}

export const tasksWidget = { roles: MANAGER_ROLES, isVisibleByDefault: true, loadData: loadTaskGroups };
