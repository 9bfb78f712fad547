/** Reads and describes the HTTP responses of the rates feed and the SMS gateway. */
import truncate from 'lodash/truncate.js';

/** A response with every currency has about 10 KB. */
const MAX_BODY_BYTES = 1_000_000;
const MAX_EXCERPT_LENGTH = 300;

// Shorter parts of a URL, such as `USD` and `latest.json`, are not credentials.
const MIN_SECRET_VALUE_LENGTH = 4;
const MIN_SECRET_SEGMENT_LENGTH = 12;

export const REDACTED = '[redacted]';

/** Stops the download, and throws, once the decompressed body exceeds `MAX_BODY_BYTES`. */
export async function readResponseBody(response: Response): Promise<string> {
  let byteCount = 0;
  const sizeLimiter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) {
        throw new Error(`the response body exceeds ${MAX_BODY_BYTES} bytes`);
      }
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(sizeLimiter)).text();
}

/** The parts of `requestUrl` that may be credentials, both encoded and decoded, longest first. */
function listSecrets(requestUrl: string): string[] {
  const { pathname, search, searchParams } = new URL(requestUrl);
  const encodedValues = search.match(/(?<==)[^&]+/g) ?? [];
  const values = [...encodedValues, ...searchParams.values()];
  return [
    ...values.filter((value) => value.length >= MIN_SECRET_VALUE_LENGTH),
    ...pathname.split('/').filter((segment) => segment.length >= MIN_SECRET_SEGMENT_LENGTH),
  ].sort((first, second) => second.length - first.length);
}

/** One line with `status` and the start of `body`, without the credentials of `requestUrl`. */
export function describeResponse(requestUrl: string, status: number, body: string): string {
  const line = listSecrets(requestUrl)
    .reduce((text, secret) => text.replaceAll(secret, REDACTED), body)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return `HTTP status ${status}: ${truncate(line, { length: MAX_EXCERPT_LENGTH }) || 'empty body'}`;
}
