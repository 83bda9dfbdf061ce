import { addDays, toInstant } from '@lingban/domain/dates';
import { postClockEvent } from '../../testing/attendanceBuilders.js';
import { createGigTask, drawProofPhoto, submitWork, takeTask } from '../../testing/gigBuilders.js';
import { DEMO_SITE } from '../demoSite.js';

function postTask({ backend, clients, selectText }, fields) {
  return createGigTask(backend, clients.hr, {
    siteName: selectText('青禾路 18 号', '18 Qinghe Road'),
    supervisorIds: [clients.leader.session.user.id],
    ...fields,
  });
}

async function clockWorkers({ backend }, task, workers, kind, time) {
  const at = toInstant(task.start, time);
  await backend.setTime(at);
  for (const worker of workers) {
    await postClockEvent(backend, worker, kind, at, { gigTaskId: task.id });
  }
}

/** Returns a task of `dayCount` days ago, for which `workers` clocked in and out and submitted proof. */
async function createSubmittedTask(demo, dayCount, workers, fields) {
  await demo.backend.setTime(toInstant(addDays(demo.today, -dayCount), '12:00'));
  const task = await postTask(demo, { headcount: workers.length, ...fields });
  const assignments = [];
  for (const worker of workers) {
    assignments.push(await takeTask(worker, task));
  }
  await clockWorkers(demo, task, workers, 'in', '18:26');
  await clockWorkers(demo, task, workers, 'out', '22:04');
  for (const [index, worker] of workers.entries()) {
    await submitWork(worker, assignments[index]);
  }
  return task;
}

async function acceptAndPay({ backend, clients: { hr } }, task) {
  await hr.post(`/gig-tasks/${task.id}/accept`);
  await hr.post(`/gig-tasks/${task.id}/disburse`, { channel: 'alipay' });
  await backend.runPendingJobs();
}

async function seedSettledSubcontract(demo) {
  const { clients, partners, selectText } = demo;
  const task = await createSubmittedTask(demo, 20, [clients.cleaner], {
    title: selectText('库房深度清洁', 'Storeroom deep clean'),
    mode: 'subcontract',
    partnerId: partners.vendor.id,
    fee: '2120',
  });
  await acceptAndPay(demo, task);
  await clients.hr.post(`/gig-tasks/${task.id}/settle`, {
    invoiceNo: `${task.start.slice(2, 4)}312000000000004521`,
    invoiceType: 'special',
    issuer: partners.vendor.name,
    issueDate: task.start,
    amount: '2120',
    vatAmount: '120',
  });
}

async function seedTaskWithoutInvoice(demo) {
  const { poolMembers, selectText } = demo;
  const task = await createSubmittedTask(demo, 5, [poolMembers.poolMember, poolMembers.loader], {
    title: selectText('仓库搬迁', 'Warehouse move'),
    fee: '900',
  });
  await acceptAndPay(demo, task);
}

async function seedTaskToReview(demo) {
  const {
    clients: { leader },
    poolMembers: { poolMember, server, loader, dishwasher },
    selectText,
  } = demo;
  const task = await createSubmittedTask(demo, 1, [poolMember, server, loader], {
    title: selectText('晚间盘点', 'Evening stocktake'),
    description: selectText(
      '按货架清点干货并贴标，完成后拍照。',
      'Count and label the dry goods, then photograph each shelf.',
    ),
    fee: '180',
    headcount: 4,
  });
  await takeTask(dishwasher, task);
  const { url } = await leader.uploadFile('shelves.png', drawProofPhoto());
  for (const inspection of [
    {
      result: 'pass',
      notes: selectText('通道畅通，进度正常。', 'Aisles clear, on schedule.'),
      photoUrls: [url],
    },
    { result: 'pass', workerId: poolMember.session.user.id },
    {
      result: 'fail',
      workerId: loader.session.user.id,
      notes: selectText('3 号货架漏贴标签。', 'Shelf 3 has no labels.'),
    },
  ]) {
    await leader.post(`/gig-tasks/${task.id}/inspections`, { ...inspection, ...DEMO_SITE });
  }
}

export async function seedStep(demo) {
  const { poolMembers, selectText, today } = demo;
  await seedSettledSubcontract(demo);
  await seedTaskWithoutInvoice(demo);
  await seedTaskToReview(demo);

  const openTask = await postTask(demo, {
    title: selectText('婚宴传菜', 'Wedding banquet service'),
    description: selectText(
      '17:00 到店，穿黑裤黑鞋，提供工作餐。',
      'Arrive at 17:00 in black trousers and shoes. A meal is provided.',
    ),
    fee: '260',
    headcount: 12,
    start: today,
    end: addDays(today, 2),
  });
  await takeTask(poolMembers.server, openTask);
}
