import { storePeriodOvertime } from '@lingban/server/modules/reports/reports.service';

/** Does the work of last night's store-period-overtime job. */
export async function seedStep({ admin, backend }) {
  await backend.runAsUser(admin, storePeriodOvertime);
}
