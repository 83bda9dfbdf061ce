// Figures known in January 2027. Minimum wages come from the legal texts; rates and base limits are
// second-hand, so the Admin checks them before saving. See docs/payroll.md.

function buildScheme(scheme, employeeRate, employerRate, [baseMin, baseMax], options) {
  return {
    scheme,
    employeeRate,
    employerRate,
    baseMin: `${baseMin}.00`,
    baseMax: `${baseMax}.00`,
    ...options,
  };
}

function buildHousingFund(rate, baseLimits) {
  return buildScheme('housing_fund', rate, rate, baseLimits, { roundingUnit: '1.00' });
}

/** For a city whose insurance schemes share one base, and whose medical scheme includes maternity. */
function buildInsurance(
  baseLimits,
  { employerMedicalRate, medicalOptions, unemploymentRates = ['0.005', '0.005'] },
) {
  return [
    buildScheme('pension', '0.08', '0.16', baseLimits),
    buildScheme('medical', '0.02', employerMedicalRate, baseLimits, medicalOptions),
    buildScheme('unemployment', ...unemploymentRates, baseLimits),
    buildScheme('injury', '0', '0.002', baseLimits),
  ];
}

function buildGuangdongInsurance({ medicalLimits, maternityRate, unemploymentLimits }) {
  const pensionLimits = [5521, 27603];
  return [
    buildScheme('pension', '0.08', '0.16', pensionLimits),
    buildScheme('medical', '0.02', '0.06', medicalLimits),
    buildScheme('unemployment', '0.002', '0.008', unemploymentLimits),
    buildScheme('injury', '0', '0.002', pensionLimits),
    buildScheme('maternity', '0', maternityRate, medicalLimits),
  ];
}

function buildShenzhenPreset(effectiveFrom, medicalLimits) {
  return {
    city: '深圳',
    effectiveFrom,
    monthlyMinimumWage: '2700.00',
    hourlyMinimumWage: '25.40',
    schemes: [
      ...buildGuangdongInsurance({
        medicalLimits,
        maternityRate: '0.005',
        unemploymentLimits: [2700, 48471],
      }),
      buildHousingFund('0.05', [2520, 48471]),
    ],
  };
}

/** A city's presets are in order of `effectiveFrom`. */
export const CITY_PRESETS = [
  {
    city: '上海',
    effectiveFrom: '2026-07-01',
    monthlyMinimumWage: '2740.00',
    hourlyMinimumWage: '25.00',
    schemes: [
      ...buildInsurance([7546, 37731], { employerMedicalRate: '0.09' }),
      buildHousingFund('0.07', [2740, 37731]),
    ],
  },
  {
    city: '北京',
    effectiveFrom: '2026-07-01',
    monthlyMinimumWage: '2540.00',
    hourlyMinimumWage: '27.70',
    schemes: [
      ...buildInsurance([7270, 36348], {
        employerMedicalRate: '0.098',
        medicalOptions: { fixedAmount: '3.00' },
      }),
      buildHousingFund('0.12', [2540, 36348]),
    ],
  },
  {
    city: '杭州',
    effectiveFrom: '2026-07-01',
    monthlyMinimumWage: '2660.00',
    hourlyMinimumWage: '25.00',
    schemes: [
      ...buildInsurance([5122, 25611], { employerMedicalRate: '0.095' }),
      buildHousingFund('0.12', [2660, 42151]),
    ],
  },
  {
    city: '成都',
    effectiveFrom: '2026-07-01',
    monthlyMinimumWage: '2330.00',
    hourlyMinimumWage: '23.00',
    schemes: [
      ...buildInsurance([4699, 23493], {
        employerMedicalRate: '0.083',
        unemploymentRates: ['0.004', '0.006'],
      }),
      buildHousingFund('0.05', [2330, 32969]),
    ],
  },
  {
    city: '广州',
    effectiveFrom: '2026-09-01',
    monthlyMinimumWage: '2680.00',
    hourlyMinimumWage: '25.40',
    schemes: [
      ...buildGuangdongInsurance({
        medicalLimits: [6234, 31170],
        maternityRate: '0.0085',
        unemploymentLimits: [2680, 42933],
      }),
      buildHousingFund('0.05', [2680, 41697]),
    ],
  },
  buildShenzhenPreset('2026-09-01', [6727, 33633]),
  buildShenzhenPreset('2027-01-01', [7188, 35940]),
];

export const PRESET_CITIES = [...new Set(CITY_PRESETS.map(preset => preset.city))];

/** These cities compare the minimum wage with pay after the employee's contributions. */
export const NET_MINIMUM_WAGE_CITIES = ['上海', '北京'];

/** `city` is a result of normalizeCity. */
export function listCityPresets(city) {
  return CITY_PRESETS.filter(preset => preset.city === city);
}

/** Returns the city's latest preset. */
export function findCityPreset(city) {
  return CITY_PRESETS.findLast(preset => preset.city === city);
}

// Each company has its own rate for these schemes, so a preset holds only a starting value.
const COMPANY_RATE_SCHEMES = ['injury', 'housing_fund'];

/** Returns `preset` with the company's own rates from `savedRates`, which has the same schemes. */
export function applyCompanyRates(preset, savedRates) {
  const schemes = preset.schemes.map(presetScheme => {
    if (!COMPANY_RATE_SCHEMES.includes(presetScheme.scheme)) {
      return presetScheme;
    }
    const { employeeRate, employerRate, roundingUnit } = savedRates.schemes.find(
      ({ scheme }) => scheme === presetScheme.scheme,
    );
    return { ...presetScheme, employeeRate, employerRate, roundingUnit };
  });
  return { ...preset, schemes };
}
