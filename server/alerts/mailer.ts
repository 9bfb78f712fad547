import nodemailer from 'nodemailer';

export interface Mailer {
  /** Sends a plain-text message to the operator. */
  sendAlert(alert: { subject: string; text: string }): Promise<void>;
}

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer(
  smtpUrl: string,
  operatorEmail: string,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  // With a URL, nodemailer takes its other options only from that URL's query.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(timeoutMs));
  }
  // By default nodemailer logs in unencrypted to a server that does not offer STARTTLS.
  if (url.password && !url.searchParams.has('requireTLS'))
    url.searchParams.set('requireTLS', 'true');
  const transport = nodemailer.createTransport(url.href);
  return {
    async sendAlert(alert) {
      await transport.sendMail({ from: operatorEmail, to: operatorEmail, ...alert });
    },
  };
}
