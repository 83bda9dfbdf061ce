import { encryptField } from '../../db/encryption.js';
import { translateMessage } from '../../i18n/translate.js';
import { enqueueJobs } from '../../jobs/enqueueJob.js';

// After all other jobs, so that a slow gateway with many messages waiting does not delay payments.
const SMS_PRIORITY = 1;

/** Sends each `{ phone, messageKey, parameters }` after the transaction commits, with retries. */
export function enqueueSmsMessages(context, smsMessages) {
  // The payload is encrypted, because a text can hold an invitation code or a private link.
  const payloads = smsMessages.map(({ phone, messageKey, parameters }) => {
    const text = translateMessage(context.language, messageKey, parameters);
    return { encryptedMessage: encryptField(context.config, JSON.stringify({ phone, text })) };
  });
  return enqueueJobs(context, 'send-sms', payloads, { priority: SMS_PRIORITY });
}
