import { externalPaymentSchema } from '@lingban/domain/payments/schemas';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { confirmExternalPayments } from './externalPayments.service.js';

export const routes = [
  {
    method: 'post',
    path: '/payment-batches/:id/external-payments',
    summary: 'Record wages, fees or rewards that were paid outside the app',
    roles: MANAGERS,
    params: idParamsSchema,
    body: externalPaymentSchema,
    handler: (context, { params, body }) => confirmExternalPayments(context, params.id, body),
  },
];
