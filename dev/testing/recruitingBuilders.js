import { toInstant } from '@lingban/domain/dates';
import supertest from 'supertest';
import { buildResidentId, generatePhone } from './fictionalData.js';

export async function createPosition(admin, fields = {}) {
  const { items } = await admin.get('/departments');
  const department = items[0] ?? (await admin.post('/departments', { name: 'Operations' }));
  return admin.post('/positions', { title: 'Waiter', departmentId: department.id, openings: 2, ...fields });
}

/** Posts the multipart form at `url`, and returns the response. `resume` is `{ name, content }`. */
export function submitApplicationForm(backend, url, { resume, ...fields }) {
  const request = backend.anonymous
    .sendRequest('post', new URL(url).pathname)
    .field({ consent: 'on', ...fields });
  return resume ? request.attach('resume', resume.content, resume.name) : request;
}

export function addCandidate(admin, position, fields) {
  return admin.post('/candidates', {
    positionId: position.id,
    name: '许安然',
    phone: generatePhone(),
    ...fields,
  });
}

/** Returns the `startAt` and `endAt` of an interview. */
export function buildInterviewTimes(date, startTime, endTime) {
  return { startAt: toInstant(date, startTime).toISOString(), endAt: toInstant(date, endTime).toISOString() };
}

export function sendOffer(admin, candidateId, fields) {
  return admin.put(`/candidates/${candidateId}/offer`, {
    workerType: 'fulltime',
    baseSalary: '6000',
    hireDate: '2026-03-09',
    taxCity: '上海',
    ...fields,
  });
}

export async function hireCandidate(admin, candidateId, offerFields) {
  await sendOffer(admin, candidateId, offerFields);
  return admin.post(`/candidates/${candidateId}/hire`);
}

/** Returns the onboarding form's fields, with a distinct ID number per `index`. */
export function buildOnboardingForm(index = 0) {
  return {
    name: '许安然',
    idType: 'resident_id',
    idNumber: buildResidentId(index),
    idNumberConsent: 'on',
    address: '上海市普陀区示例路 6 号',
    bankAccount: '6217001210024455220',
    bankName: '中国建设银行',
    bankAccountConsent: 'on',
    emergencyContactName: '许建华',
    emergencyContactPhone: '13600136000',
  };
}

/**
 * Verifies `phone` with an SMS code, as a browser that keeps its cookie. `getStatusPage()` and
 * `submitForm(pathSuffix, fields)` resolve to the response.
 */
export async function openCandidateSession(backend, { applicationPath }, phone, language = 'en') {
  const agent = supertest.agent(backend.url).set('Accept-Language', language);

  function submitForm(pathSuffix, fields = {}) {
    return agent
      .post(applicationPath + pathSuffix)
      .type('form')
      .send(fields);
  }

  await submitForm('/code', { phone }).expect(200);
  await submitForm('/verify', { phone, code: backend.getLatestCode(phone) }).expect(303);
  return { submitForm, getStatusPage: () => agent.get(`${applicationPath}/status`) };
}
