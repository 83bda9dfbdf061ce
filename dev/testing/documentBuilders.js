import { PNG } from 'pngjs';
import { buildResidentId } from './fictionalData.js';

const SIGNATURE_SIZE = { width: 360, height: 140 };
const STROKE_WIDTH = 3;

/** The fields of createCompany that a contract needs. */
export const CONTRACT_COMPANY_FIELDS = { address: '上海市静安区青禾路 18 号', legalRepresentative: '陈思远' };

/** Returns the fields of createEmployee that a contract needs, with a distinct ID number per `index`. */
export function buildContractEmployeeFields(index = 0) {
  return { idNumber: buildResidentId(index), address: '上海市普陀区示例路 6 号', jobTitle: '会计' };
}

/** Returns a transparent PNG with a looping stroke, or a blank one if `loopCount` is 0. */
export function drawSignature(loopCount = 6) {
  const image = new PNG(SIGNATURE_SIZE);
  for (let angle = 0; angle < loopCount * 2 * Math.PI; angle += 0.01) {
    const column = Math.round(40 + angle * 7 + 24 * Math.cos(angle));
    const row = Math.round(70 + (32 + 18 * Math.cos(angle / 3)) * Math.sin(angle));
    for (let offset = 0; offset < STROKE_WIDTH; offset += 1) {
      image.data[(row * image.width + column + offset) * 4 + 3] = 255;
    }
  }
  return PNG.sync.write(image);
}

export function draftContract(admin, employeeId, fields) {
  return admin.post('/documents', {
    templateId: 'fixed_term_contract',
    employeeId,
    termEnd: '2028-12-31',
    ...fields,
  });
}

export async function sendContract(admin, employeeId, fields) {
  const draft = await draftContract(admin, employeeId, fields);
  return admin.post(`/documents/${draft.id}/send`);
}

/** Uploads a signature, requests the code, and returns the body for POST /documents/:id/sign. */
export async function prepareSigning(backend, signer, { id, sha256 }, signature = drawSignature()) {
  const { url: signatureUrl } = await signer.uploadFile('signature.png', signature);
  await signer.post(`/documents/${id}/signing-code`, { sha256 });
  return {
    sha256,
    signatureUrl,
    agreesToElectronicForm: true,
    code: backend.getLatestCode(signer.session.user.phone),
  };
}

export async function signDocument(backend, signer, document) {
  return signer.post(`/documents/${document.id}/sign`, await prepareSigning(backend, signer, document));
}

export async function uploadPaperContract(admin, employeeId, fields) {
  const { url: fileUrl } = await admin.uploadFile('contract.png', drawSignature());
  return admin.post('/documents/paper', {
    employeeId,
    kind: 'contract',
    title: '劳动合同',
    fileUrl,
    ...fields,
  });
}
