/** An `SmsSender` that keeps each message in memory and passes it to `onMessage`. */
export function createLoggingSmsSender(onMessage) {
  const smsMessages = [];

  async function sendSms(smsMessage) {
    smsMessages.push(smsMessage);
    onMessage?.(smsMessage);
  }

  /** Returns the newest message first. Without `phone`, returns every phone's messages. */
  function listMessages(phone) {
    return smsMessages.filter(smsMessage => !phone || smsMessage.phone === phone).reverse();
  }

  return { sendSms, listMessages };
}
