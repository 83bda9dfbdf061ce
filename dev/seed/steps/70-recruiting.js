import { addDays, toInstant } from '@lingban/domain/dates';
import { renderPdf } from '@lingban/server/adapters/pdf/pdfDocument';
import {
  buildInterviewTimes,
  buildOnboardingForm,
  openCandidateSession,
  sendOffer,
  submitApplicationForm,
} from '../../testing/recruitingBuilders.js';
import { buildDemoPhone } from '../demoPeople.js';

const FIRST_PHONE_INDEX = 200;

// [key, position key, Chinese name, English name, Chinese introduction, English introduction]
const APPLICANT_ROWS = [
  ['hired', 'waiter', '许安然', 'Anna Xu', '连锁餐厅前厅两年。', 'Two years in a restaurant chain.'],
  ['accepted', 'cook', '邓志强', 'Derek Deng', '本帮菜炒锅五年，有健康证。', 'Five years as a wok cook.'],
  [
    'offered',
    'waiter',
    '唐悦',
    'Joy Tang',
    '做过咖啡店店员，下周可到岗。',
    'Former barista, free next week.',
  ],
  ['rejected', 'cook', '冯凯', 'Kevin Feng', '只能上白班。', 'Day shifts only.'],
  ['today', 'waiter', '宋佳怡', 'Jenny Song', '酒店宴会服务一年，可上晚班。', 'A year of hotel banquets.'],
  ['planned', 'cook', '韩东', 'Don Han', '面点师，三年经验。', 'Pastry cook for three years.'],
  ['student', 'waiter', '罗小雨', 'Rain Luo', '在校学生，周末有空。', 'Student, free at weekends.'],
  ['cashier', 'waiter', '梁晨', 'Chris Liang', '做过收银，随时可到岗。', 'Former cashier, can start now.'],
];

async function createPositions({ clients: { hr }, departments, selectText }) {
  const waiter = await hr.post('/positions', {
    title: selectText('服务员', 'Waiter'),
    departmentId: departments.service.id,
    openings: 3,
    description: selectText(
      '负责点单、上菜和餐区整理。\n做五休二，包工作餐，缴纳五险一金。',
      'Take orders, serve, and keep the floor tidy.\nFive days a week, with meals and social insurance.',
    ),
    referralReward: '500',
  });
  const cook = await hr.post('/positions', {
    title: selectText('厨师', 'Cook'),
    departmentId: departments.kitchen.id,
    openings: 1,
    referralReward: '800',
  });
  return { waiter, cook };
}

async function submitApplications({ backend, clients: { hr }, language, now, positions, selectText }) {
  const candidates = {};
  for (const [index, [key, positionKey, zhName, enName, ...introductions]] of APPLICANT_ROWS.entries()) {
    const position = positions[positionKey];
    const name = selectText(zhName, enName);
    const phone = buildDemoPhone(language, FIRST_PHONE_INDEX + index);
    const introduction = selectText(...introductions);
    const content = await renderPdf({ title: name, createdAt: now }, pdf =>
      pdf.fontSize(24).text(name).fontSize(14).text(phone).moveDown().text(introduction),
    );
    const resume = { name: `${name}.pdf`, content };
    await submitApplicationForm(backend, position.applicationUrl, { name, phone, introduction, resume });
    const { items } = await hr.get('/candidates', { search: phone });
    candidates[key] = { ...items[0], position, index };
  }
  return candidates;
}

function scheduleInterview(
  { clients, selectText, today },
  candidate,
  [dayOffset, startTime, endTime],
  fields,
) {
  return clients.hr.post('/interviews', {
    candidateId: candidate.id,
    interviewerIds: [clients.interviewer, clients.hr].map(client => client.session.user.id),
    place: selectText('静安店二楼办公室', "Jing'an Restaurant, upstairs"),
    ...buildInterviewTimes(addDays(today, dayOffset), startTime, endTime),
    ...fields,
  });
}

async function holdPastInterviews(demo, candidates) {
  const { backend, clients, selectText, today } = demo;
  const passNotes = selectText('经验合适，沟通顺畅。', 'The right experience, and easy to talk to.');
  const failNotes = selectText('排班时间不合适。', 'Cannot work the shifts that we need.');
  for (const [index, key] of ['hired', 'accepted', 'offered', 'rejected'].entries()) {
    const hour = 10 + index;
    const { id } = await scheduleInterview(demo, candidates[key], [-4, `${hour}:00`, `${hour}:30`]);
    await backend.setTime(toInstant(addDays(today, -4), `${hour}:35`));
    const [score, notes, result] = key === 'rejected' ? [2, failNotes, 'fail'] : [4, passNotes, 'pass'];
    await clients.interviewer.put(`/interviews/${id}/feedback`, { score, notes });
    await clients.hr.put(`/interviews/${id}/feedback`, { score: score + 1 });
    await clients.hr.put(`/interviews/${id}/result`, { result });
  }
}

function sendDemoOffer({ attendanceRules, clients: { hr }, today }, candidate, baseSalary, startDayOffset) {
  return sendOffer(hr, candidate.id, {
    baseSalary,
    hireDate: addDays(today, startDayOffset),
    attendanceRuleId: attendanceRules.restaurant.id,
  });
}

async function acceptOffer({ backend, language, selectText }, { name, phone, position, index }, offer) {
  const session = await openCandidateSession(backend, position, phone, language);
  await session.submitForm('/offer', { offerId: offer.id, status: 'accepted' }).expect(303);
  const details = {
    ...buildOnboardingForm(FIRST_PHONE_INDEX + index),
    name,
    address: selectText('上海市普陀区示例路 6 号', '6 Shili Road, Putuo, Shanghai'),
    bankAccount: `62170012${phone}`,
    bankName: selectText('中国建设银行', 'China Construction Bank'),
    emergencyContactName: selectText('刘秀兰', 'Susan Liu'),
  };
  await session.submitForm('/details', details).expect(303);
}

/** Adds `positions` by key to `demo`. */
export async function seedStep(demo) {
  const { backend, clients, today } = demo;
  await backend.setTime(toInstant(addDays(today, -6), '10:00'));
  demo.positions = await createPositions(demo);
  const candidates = await submitApplications(demo);
  await holdPastInterviews(demo, candidates);

  await backend.setTime(toInstant(addDays(today, -1), '11:00'));
  await clients.hr.put(`/candidates/${candidates.rejected.id}/stage`, { stage: 'rejected' });
  await sendDemoOffer(demo, candidates.offered, '6000', 10);
  await acceptOffer(demo, candidates.accepted, await sendDemoOffer(demo, candidates.accepted, '8500', 7));
  await acceptOffer(demo, candidates.hired, await sendDemoOffer(demo, candidates.hired, '6200', 3));
  await clients.hr.post(`/candidates/${candidates.hired.id}/hire`);

  await scheduleInterview(demo, candidates.today, [0, '15:00', '15:30']);
  await scheduleInterview(demo, candidates.planned, [2, '10:00', '10:45'], {
    inviteAt: toInstant(addDays(today, 1), '09:00').toISOString(),
  });
}
