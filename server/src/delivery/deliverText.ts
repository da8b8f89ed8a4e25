import type { ServerDependencies } from '../context';

/** Sends plain text by e-mail when the recipient has an address, and otherwise by SMS. */
export async function deliverText(
  { mailer, smsSender }: ServerDependencies,
  { email, phone }: { email?: string | null; phone?: string | null },
  { subject, text }: { subject: string; text: string }
): Promise<void> {
  if (email) return mailer.sendMail({ to: email, subject, text });
  if (phone && smsSender) return smsSender.sendSms({ to: phone, text });
  const error = new Error('The recipient has no e-mail address and SMS_WEBHOOK_URL is not set');
  throw Object.assign(error, { code: 'SMS_NOT_CONFIGURED' });
}
