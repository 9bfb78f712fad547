import { REDACTED, describeResponse, readResponseBody } from '../providerResponse';

export interface SmsSender {
  /** Rejects if the message was not accepted. The error must not contain `to` or `text`. */
  sendSms(message: { to: string; text: string }): Promise<void>;
}

interface GatewayOptions {
  /** The body of a 2xx response must match this. Without it, every 2xx response is a success. */
  successPattern?: RegExp;
  timeoutMs?: number;
}

/** Shorter than the app's request timeout, so that the user sees this failure's own message. */
const GATEWAY_TIMEOUT_MS = 10_000;

/** A gateway may echo the phone number or the sign-in code in a format of its own. */
const LONG_NUMBER = /\d([ ()-]{0,2}\d){5,}/g;

export function createHttpSmsSender(
  urlTemplate: string,
  { successPattern, timeoutMs = GATEWAY_TIMEOUT_MS }: GatewayOptions = {},
): SmsSender {
  return {
    async sendSms({ to, text }) {
      const url = urlTemplate
        .replaceAll('{to}', encodeURIComponent(to))
        .replaceAll('{text}', encodeURIComponent(text));
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      const body = await readResponseBody(response);
      if (response.ok && (!successPattern || successPattern.test(body.trim()))) return;
      throw new Error(describeResponse(url, response.status, body).replace(LONG_NUMBER, REDACTED));
    },
  };
}
