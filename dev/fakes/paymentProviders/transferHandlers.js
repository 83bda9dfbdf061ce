// The behaviour that both fake providers share. A `protocol` holds one provider's wire format.

/** A queued fault replaces the account's behaviour for one request. */
export const TRANSFER_FAULTS = [
  'succeed',
  'refuse',
  'refuse_credentials',
  'process_later',
  'drop_request',
  'delay_request',
  'drop_response',
  'server_error',
  'bad_gateway',
  'bad_signature',
  'other_transfer',
];

const OTHER_TRANSFER = { number: 'f'.repeat(32), sequence: '1', state: 'paid' };

export function createTransferHandlers({ ledger, clock, faults, delayedTransfers }, protocol) {
  function sendError(response, errorName) {
    const { status, ...body } = protocol.errors[errorName];
    response.status(status).json(body);
  }

  /** Returns whether the request ends before the provider acts on it. */
  function rejectRequest(request, response, fault) {
    if (!protocol.isAuthorized(request) || fault === 'refuse_credentials') {
      sendError(response, 'credentials');
    } else if (fault === 'drop_request' || fault === 'delay_request') {
      response.destroy();
    } else if (fault === 'other_transfer') {
      protocol.sendTransfer(response, OTHER_TRANSFER, {});
    } else {
      return false;
    }
    return true;
  }

  function sendResult(response, transfer, { fault, isQuery }) {
    if (fault === 'drop_response') {
      response.destroy();
    } else if (fault === 'bad_gateway') {
      response.status(502).send('<h1>502 Bad Gateway</h1>');
    } else if (fault === 'server_error') {
      sendError(response, 'system');
    } else if (transfer) {
      protocol.sendTransfer(response, transfer, { isQuery, hasInvalidSignature: fault === 'bad_signature' });
    } else {
      sendError(response, isQuery ? 'notFound' : 'payee');
    }
  }

  async function handleTransfer(request, response) {
    const transfer = protocol.parseTransfer(JSON.parse(request.body));
    if (!transfer) {
      sendError(response, 'parameters');
      return;
    }
    const fault = faults.shift() ?? (await ledger.getBehavior(transfer.account));
    if (fault === 'delay_request') {
      delayedTransfers.add({ ...transfer, sentAt: clock.getTime() });
    }
    if (rejectRequest(request, response, fault) || fault === 'timeout') {
      return;
    }
    const state = fault === 'process_later' ? 'processing' : transfer.state;
    const storedTransfer =
      fault === 'refuse'
        ? await ledger.findTransfer(transfer.number)
        : await ledger.createTransfer({ ...transfer, state });
    sendResult(response, storedTransfer, { fault, isQuery: false });
  }

  async function handleQuery(request, response) {
    const fault = faults.shift();
    if (!rejectRequest(request, response, fault)) {
      sendResult(response, await ledger.findTransfer(protocol.getQueriedNumber(request)), {
        fault,
        isQuery: true,
      });
    }
  }

  return { handleTransfer, handleQuery };
}
