export interface SmsSender {
  /** Rejects if the message was not accepted. The error must not contain `to` or `text`. */
  sendSms(message: { to: string; text: string }): Promise<void>;
}

/** Shorter than the app's request timeout, so that the user sees this failure's own message. */
const GATEWAY_TIMEOUT_MS = 10_000;

export function createHttpSmsSender(
  urlTemplate: string,
  timeoutMs = GATEWAY_TIMEOUT_MS,
): SmsSender {
  return {
    async sendSms({ to, text }) {
      const url = urlTemplate
        .replaceAll('{to}', encodeURIComponent(to))
        .replaceAll('{text}', encodeURIComponent(text));
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway returned HTTP status ${response.status}`);
    },
  };
}
