import { toBusinessDate } from '@lingban/domain/dates';
import { PNG } from 'pngjs';
import { DEMO_SITE } from '../seed/demoSite.js';
import { buildResidentId, generatePhone } from './fictionalData.js';

const PHOTO_SIZE = 120;
const CELL_SIZE = 40;
const COLORS = { wall: [226, 232, 240], shelf: [71, 85, 105], box: [202, 154, 98], tape: [238, 213, 173] };

function getShelfColor(column, row, variant) {
  const [cellColumn, cellRow] = [column % CELL_SIZE, row % CELL_SIZE];
  const boxTop = 6 + 5 * ((Math.floor(column / CELL_SIZE) + Math.floor(row / CELL_SIZE) * 2 + variant) % 3);
  if (cellRow >= 36) {
    return COLORS.shelf;
  }
  if (cellRow < boxTop || Math.abs(cellColumn - 20) > 16) {
    return COLORS.wall;
  }
  return Math.abs(cellColumn - 20) < 3 ? COLORS.tape : COLORS.box;
}

/** Returns a PNG of stocked shelves. */
export function drawProofPhoto(variant = 0) {
  const image = new PNG({ width: PHOTO_SIZE, height: PHOTO_SIZE });
  for (let index = 0; index < PHOTO_SIZE ** 2; index += 1) {
    image.data.set(
      [...getShelfColor(index % PHOTO_SIZE, Math.floor(index / PHOTO_SIZE), variant), 255],
      index * 4,
    );
  }
  return PNG.sync.write(image);
}

/** Posts a crowdsourced task for today at DEMO_SITE, with only the required fields. */
export function createGigTask(backend, manager, fields = {}) {
  const today = toBusinessDate(backend.dependencies.clock.getTime());
  return manager.post('/gig-tasks', {
    title: 'Stocktake',
    mode: 'crowdsource',
    siteLat: DEMO_SITE.lat,
    siteLng: DEMO_SITE.lng,
    fee: '300',
    headcount: 5,
    start: today,
    end: today,
    ...fields,
  });
}

export function takeTask(worker, task) {
  return worker.post(`/gig-tasks/${task.id}/assignments`);
}

export async function submitWork(worker, assignment, fields = {}) {
  const { url } = await worker.uploadFile('proof.png', drawProofPhoto(Number(assignment.sequenceId)));
  return worker.post(`/gig-assignments/${assignment.id}/submit`, { proofUrls: [url], ...fields });
}

/** Returns a task that each of `workers` has taken and submitted, and that `manager` has accepted. */
export async function createAcceptedTask(backend, manager, workers, fields) {
  const task = await createGigTask(backend, manager, fields);
  for (const worker of workers) {
    await submitWork(worker, await takeTask(worker, task));
  }
  return manager.post(`/gig-tasks/${task.id}/accept`);
}

/** Posts both steps of the form at a referral link, and returns the second response. */
export async function submitJoiningForm(backend, url, fields) {
  const { pathname } = new URL(url);
  const form = { name: 'Liu Yang', consent: 'on', ...fields };
  await backend.anonymous.sendRequest('post', pathname).type('form').send(form);
  const code = backend.getLatestCode(form.phone);
  return backend.anonymous
    .sendRequest('post', `${pathname}/join`)
    .type('form')
    .send({ code, ...form });
}

/** Saves a payee profile whose Alipay account is the user's phone number. */
export function savePayeeProfile(client, fields = {}) {
  const { name, phone } = client.session.user;
  return client.put('/payee-profile', {
    legalName: name,
    idNumber: buildResidentId(Number(phone.slice(-6))),
    alipayAccount: phone,
    ...fields,
  });
}

/** Returns the client of a person who joined through the link of `referrer` and saved a payee profile. */
export async function createPoolMember(backend, referrer, { phone = generatePhone(), ...fields } = {}) {
  const { url } = await referrer.get('/referral-link');
  await submitJoiningForm(backend, url, { phone, ...fields });
  const member = await backend.signIn(phone);
  await savePayeeProfile(member);
  return member;
}
