import { DEMO_SITE } from '../seed/demoSite.js';

export function createShiftTemplate(admin, fields = {}) {
  return admin.post('/shift-templates', {
    name: 'Day',
    start: '09:00',
    end: '18:00',
    breakMin: 60,
    ...fields,
  });
}

/** Creates a rule at DEMO_SITE. Without a default shift or flexible hours, its employees are rostered. */
export function createAttendanceRule(admin, fields = {}) {
  return admin.post('/attendance-rules', {
    name: 'Rostered',
    system: 'standard',
    dailyHours: 8,
    graceMin: 5,
    ...DEMO_SITE,
    ...fields,
  });
}

/** Creates a standard rule whose default shift is 09:00 to 18:00. */
export async function createStandardRule(admin, fields = {}) {
  const template = await createShiftTemplate(admin);
  return createAttendanceRule(admin, { name: 'Office', defaultShiftTemplateId: template.id, ...fields });
}

export async function publishShifts(admin, assignments) {
  const dates = assignments.map(assignment => assignment.date).sort();
  await admin.post('/shift-assignments', { assignments });
  return admin.post('/shift-assignments/publish', { from: dates[0], to: dates.at(-1) });
}
