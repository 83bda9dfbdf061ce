const TIMEOUT_MS = 10_000;

/** The production `SmsSender`: posts `{ phone, text }` to the operator's gateway. */
export function createGatewaySmsSender({ url, token }) {
  async function sendSms({ phone, text }) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ phone, text }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`SMS gateway responded with status ${response.status}`);
    }
  }

  return { sendSms };
}
