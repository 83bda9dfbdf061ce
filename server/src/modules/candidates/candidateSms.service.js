import { getCompany } from '../companies/companies.service.js';
import { getPosition } from '../positions/positions.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';

/**
 * Adds `companyName`, `positionTitle` and the status page's `url` to `parameters`. No text holds the
 * candidate's name, because anyone can enter one for any phone.
 */
export async function sendCandidateSms(context, { positionId, phone }, messageKey, parameters) {
  const { name: companyName } = await getCompany(context);
  const { title: positionTitle, applicationUrl } = await getPosition(context, positionId);
  const url = `${applicationUrl}/status`;
  await enqueueSmsMessages(context, [
    { phone, messageKey, parameters: { ...parameters, companyName, positionTitle, url } },
  ]);
}
