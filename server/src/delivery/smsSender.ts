const WEBHOOK_TIMEOUT_MS = 10_000;

export interface Sms {
  /** E.164 */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

/** Posts `{to, text}` as JSON. A user and password in `webhookUrl` become Basic authentication. */
export function createWebhookSmsSender(webhookUrl: string): SmsSender {
  const url = new URL(webhookUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (url.username) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = '';
    url.password = '';
  }

  return {
    async sendSms(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(sms),
        redirect: 'error',
        signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        const error = new Error(`SMS_WEBHOOK_URL answered with status ${response.status}`);
        throw Object.assign(error, { code: `HTTP_${response.status}` });
      }
    },
  };
}
