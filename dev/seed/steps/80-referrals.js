import { addDays, toInstant } from '@lingban/domain/dates';
import { createPoolMember } from '../../testing/gigBuilders.js';
import { hireCandidate, submitApplicationForm } from '../../testing/recruitingBuilders.js';
import { buildDemoPhone, listDemoPoolMembers } from '../demoPeople.js';

const FIRST_APPLICANT_PHONE_INDEX = 310;

async function referCandidate({ backend, clients, language }, referrer, position, { name, index }) {
  const { url } = await referrer.get('/referral-link');
  const phone = buildDemoPhone(language, FIRST_APPLICANT_PHONE_INDEX + index);
  await submitApplicationForm(backend, `${url}/positions/${position.id}`, { name, phone });
  return (await clients.hr.get('/candidates', { search: phone })).items[0];
}

/** The hire is outsourced, so that the payroll runs of the earlier steps stay complete. */
async function earnReward(demo) {
  const { backend, clients, departments, partners, selectText, today } = demo;
  const hireDate = addDays(today, -33);
  await backend.setTime(toInstant(hireDate, '09:00'));
  const position = await clients.hr.post('/positions', {
    title: selectText('洗碗工', 'Dishwasher'),
    departmentId: departments.kitchen.id,
    openings: 1,
    referralReward: '300',
  });
  const candidate = await referCandidate(demo, clients.leader, position, {
    name: selectText('石春梅', 'May Shi'),
    index: 0,
  });
  const offer = { workerType: 'outsourced', partnerId: partners.vendor.id, baseSalary: '4800', hireDate };
  const { employeeId } = await hireCandidate(clients.hr, candidate.id, offer);
  await clients.hr.post(`/employees/${employeeId}/confirm-arrival`);
  await clients.hr.patch(`/positions/${position.id}`, { status: 'closed' });
}

/** Adds the clients `poolMembers` by key to `demo`. */
export async function seedStep(demo) {
  const { backend, clients, language, positions, selectText, today } = demo;
  await earnReward(demo);
  demo.poolMembers = {};
  for (const { key, ...fields } of listDemoPoolMembers(language)) {
    const referrer = key === 'dishwasher' ? clients.employee : clients.leader;
    demo.poolMembers[key] = await createPoolMember(backend, referrer, fields);
  }

  await backend.setTime(toInstant(addDays(today, -2), '19:00'));
  await referCandidate(demo, clients.employee, positions.waiter, {
    name: selectText('秦可', 'Coco Qin'),
    index: 1,
  });
}
