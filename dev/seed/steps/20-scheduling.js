import { addDays, getIsoWeekday, getWeekStart, listDates, toInstant } from '@lingban/domain/dates';
import { publishShifts } from '../../testing/schedulingBuilders.js';
import { DEMO_SITE } from '../demoSite.js';

const PUBLISHED_DAY_COUNT = 14;
const DRAFT_DAY_COUNT = 7;
const WAREHOUSE_SITE = { lat: 31.2756, lng: 121.4421 };

// [key, Chinese name, English name, start, end, breakMin]
const TEMPLATES = [
  ['office', '行政班', 'Office', '09:00', '18:00', 60],
  ['early', '早班', 'Early', '08:00', '16:30', 30],
  ['late', '晚班', 'Late', '14:30', '23:00', 30],
  ['lunch', '午市', 'Lunch', '10:00', '14:00', 0],
  ['dinner', '晚市', 'Dinner', '17:00', '21:00', 0],
  ['day', '白班', 'Day', '08:00', '19:30', 60],
  ['night', '夜班', 'Night', '22:00', '06:00', 0],
];

// Template keys from Monday to Sunday. "+" joins a split shift, and "" is a day off.
const WEEKLY_PATTERNS = {
  interviewer: ['', 'early', 'early', 'late', 'late', 'late', ''],
  chef: ['', '', 'lunch+dinner', 'lunch+dinner', 'lunch+dinner', 'lunch+dinner', 'lunch+dinner'],
  cook: ['lunch+dinner', 'lunch+dinner', 'late', '', 'early', 'late', ''],
  kitchenHand: ['early', 'early', '', 'early', '', 'early', 'early'],
  headWaiter: ['late', 'late', '', '', 'lunch+dinner', 'lunch+dinner', 'late'],
  waiter: ['early', '', 'lunch+dinner', 'lunch+dinner', 'late', '', 'early'],
  partTimer: ['', 'dinner', '', '', 'dinner', 'dinner', 'dinner'],
  cleaner: ['early', 'early', 'early', '', 'early', 'early', ''],
  storekeeper: ['day', 'day', '', 'day', 'day', '', ''],
  picker: ['night', 'night', 'night', 'night', 'night', '', ''],
};

const RULE_MEMBERS = {
  office: ['admin', 'hr', 'employee'],
  flexible: ['buyer'],
  restaurant: ['interviewer', 'chef', 'cook', 'kitchenHand', 'headWaiter', 'waiter', 'partTimer', 'cleaner'],
  warehouse: ['storekeeper', 'picker'],
};

async function createTemplates({ admin, selectText }) {
  const templates = {};
  for (const [key, zhName, enName, start, end, breakMin] of TEMPLATES) {
    templates[key] = await admin.post('/shift-templates', {
      name: selectText(zhName, enName),
      start,
      end,
      breakMin,
    });
  }
  return templates;
}

function buildRules({ selectText, shiftTemplates }) {
  const mainSite = { name: selectText('青禾路 18 号', '18 Qinghe Road'), ...DEMO_SITE };
  const warehouseSite = { name: selectText('彭浦仓库', 'Pengpu Warehouse'), ...WAREHOUSE_SITE, radiusM: 300 };
  return {
    office: {
      name: selectText('总部行政', 'Head office'),
      system: 'standard',
      defaultShiftTemplateId: shiftTemplates.office.id,
      sites: [mainSite],
    },
    flexible: {
      name: selectText('采购弹性', 'Purchasing'),
      system: 'flexible',
      coreStart: '10:00',
      coreEnd: '16:00',
      breakMin: 60,
      sites: [mainSite, warehouseSite],
    },
    restaurant: { name: selectText('门店排班', 'Restaurant'), system: 'standard', sites: [mainSite] },
    warehouse: {
      name: selectText('仓库轮班', 'Warehouse'),
      system: 'comprehensive',
      periodMonths: 1,
      sites: [warehouseSite],
    },
  };
}

async function createRules(demo) {
  const { admin, employees } = demo;
  const rules = {};
  for (const [key, rule] of Object.entries(buildRules(demo))) {
    rules[key] = await admin.post('/attendance-rules', { ...rule, dailyHours: 8, graceMin: 5 });
    await admin.post('/attendance-rule-assignments', {
      attendanceRuleId: rules[key].id,
      employeeIds: RULE_MEMBERS[key].map(employeeKey => employees[employeeKey].id),
    });
  }
  return rules;
}

function buildAssignments({ employees, shiftTemplates }, from, to) {
  return Object.entries(WEEKLY_PATTERNS).flatMap(([employeeKey, pattern]) =>
    listDates(from, to).flatMap(date => {
      const templateKeys = pattern[getIsoWeekday(date) - 1].split('+').filter(Boolean);
      return templateKeys.map(key => ({
        employeeId: employees[employeeKey].id,
        date,
        templateId: shiftTemplates[key].id,
      }));
    }),
  );
}

// The extra shifts take the part-timer over 24 hours in a week, so that publishing shows a warning.
function buildDrafts(demo, from, to) {
  const { employees, shiftTemplates } = demo;
  const extraShifts = listDates(from, to).flatMap(date =>
    ['lunch', 'dinner'].map(key => ({
      employeeId: employees.partTimer.id,
      date,
      templateId: shiftTemplates[key].id,
    })),
  );
  return [
    ...buildAssignments(demo, from, to),
    ...extraShifts.filter(({ date }) => getIsoWeekday(date) !== 1),
  ];
}

/** Adds `shiftTemplates` and `attendanceRules`, by key, to `demo`. */
export async function seedStep(demo) {
  const { admin, backend, startDate, today } = demo;
  const lastPublishedDate = addDays(getWeekStart(addDays(today, PUBLISHED_DAY_COUNT)), 6);
  await backend.setTime(toInstant(startDate, '00:20'));
  demo.shiftTemplates = await createTemplates(demo);
  demo.attendanceRules = await createRules(demo);
  await admin.put('/schedule-rule', { maxConsecutiveDays: 6, minRestHours: 11 });
  await publishShifts(admin, buildAssignments(demo, startDate, today));

  await backend.setTime(toInstant(addDays(today, -2), '16:00'));
  await publishShifts(demo.clients.hr, buildAssignments(demo, addDays(today, 1), lastPublishedDate));
  await demo.clients.hr.post('/shift-assignments', {
    assignments: buildDrafts(
      demo,
      addDays(lastPublishedDate, 1),
      addDays(lastPublishedDate, DRAFT_DAY_COUNT),
    ),
  });
}
