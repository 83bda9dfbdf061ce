import { z } from 'zod';
import { DEFAULT_RADIUS_M, radiusSchema, siteSchema } from '../sites/schemas.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  buildTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  timeSchema,
} from '../validation/fields.js';
import { getWorkMin } from './shifts.js';

export const HOUR_SYSTEMS = ['standard', 'flexible', 'comprehensive'];
/** Periods align to January, so their length divides 12. */
export const PERIOD_MONTH_COUNTS = [1, 2, 3, 4, 6, 12];
export const MAX_SITE_COUNT = 50;

const breakMinSchema = z.int().min(0).max(720);

export const shiftTemplateChangesSchema = z
  .object({ name: buildTextSchema(50), start: timeSchema, end: timeSchema, breakMin: breakMinSchema })
  .partial();

export const shiftTemplateSchema = shiftTemplateChangesSchema
  .required()
  .extend({ breakMin: breakMinSchema.default(0) })
  .refine(
    template => getWorkMin(template) > 0,
    describeIssue({ zh: '休息时长应短于班次时长', en: 'The break must be shorter than the shift' }, [
      'breakMin',
    ]),
  );

// A decimal arrives as a number or as text.
const dailyHoursSchema = z.preprocess(
  value => (typeof value === 'string' ? Number(value) : value),
  z.number().min(0.5).max(24).multipleOf(0.01),
);

const ruleFieldsSchema = z.object({
  name: buildTextSchema(50),
  system: z.enum(HOUR_SYSTEMS),
  dailyHours: dailyHoursSchema.optional(),
  coreStart: makeOptional(timeSchema),
  coreEnd: makeOptional(timeSchema),
  graceMin: z.int().min(0).max(240).optional(),
  periodMonths: makeOptional(z.int().min(0).max(12)),
  breakMin: makeOptional(breakMinSchema),
  defaultShiftTemplateId: makeOptional(idSchema),
  lat: makeOptional(latitudeSchema),
  lng: makeOptional(longitudeSchema),
  radiusM: makeOptional(radiusSchema),
  sites: makeOptional(z.array(siteSchema).min(1).max(MAX_SITE_COUNT)),
});

function checkRule({ system, coreStart, coreEnd, periodMonths, lat, lng, sites }, context) {
  const addIssue = (field, zh, en) => context.addIssue(describeIssue({ zh, en }, [field]));
  if (!sites && !(Number.isFinite(lat) && Number.isFinite(lng))) {
    addIssue(Number.isFinite(lat) ? 'lng' : 'lat', '请设置打卡地点', 'Set the clock-in site');
  }
  if (system === 'comprehensive' && !PERIOD_MONTH_COUNTS.includes(periodMonths ?? 1)) {
    addIssue('periodMonths', '周期应为 1、2、3、4、6 或 12 个月', 'A period is 1, 2, 3, 4, 6 or 12 months');
  }
  if (system !== 'flexible') {
    return;
  }
  if (Boolean(coreStart) !== Boolean(coreEnd)) {
    addIssue(
      coreStart ? 'coreEnd' : 'coreStart',
      '请填写核心时段的起止时间',
      'Set both ends of the core hours',
    );
  } else if (coreStart && coreEnd <= coreStart) {
    addIssue('coreEnd', '结束时间应晚于开始时间', 'Core hours must end after they start');
  }
}

// Clears the fields that the rule's hour system does not use.
function normalizeRule(rule) {
  const isFlexible = rule.system === 'flexible';
  return {
    name: rule.name,
    system: rule.system,
    dailyHours: rule.dailyHours ?? 8,
    coreStart: (isFlexible && rule.coreStart) || null,
    coreEnd: (isFlexible && rule.coreEnd) || null,
    graceMin: rule.graceMin ?? 0,
    periodMonths: (rule.system === 'comprehensive' && rule.periodMonths) || 1,
    breakMin: rule.breakMin ?? null,
    defaultShiftTemplateId: (!isFlexible && rule.defaultShiftTemplateId) || null,
    sites: rule.sites ?? [
      { name: null, lat: rule.lat, lng: rule.lng, radiusM: rule.radiusM ?? DEFAULT_RADIUS_M },
    ],
  };
}

/** Takes one site as `lat`, `lng` and `radiusM`, or several as `sites`. The output always has `sites`. */
export const attendanceRuleSchema = ruleFieldsSchema.superRefine(checkRule).transform(normalizeRule);

export const attendanceRuleChangesSchema = ruleFieldsSchema.partial();

/** A null limit is not checked. */
export const scheduleRuleSchema = z.object({
  maxConsecutiveDays: z.int().min(1).max(366).nullable(),
  minRestHours: z.int().min(0).max(72).nullable(),
});
