import { decryptField } from '../../db/encryption.js';

export const jobs = [
  {
    name: 'send-sms',
    handler: ({ config, smsSender }, { encryptedMessage }) =>
      smsSender.sendSms(JSON.parse(decryptField(config, encryptedMessage))),
  },
];
