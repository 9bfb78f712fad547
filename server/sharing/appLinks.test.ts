import { expect, test } from 'vitest';
import { startServerForTest } from '../../test/support/serverTest';

const UPLOAD_FINGERPRINT = Array(32).fill('AA').join(':');
const STORE_FINGERPRINT = Array(32).fill('BB').join(':');

test.each([[[UPLOAD_FINGERPRINT]], [[UPLOAD_FINGERPRINT, STORE_FINGERPRINT]]])(
  'assetlinks.json lists each fingerprint of ANDROID_CERT_SHA256 (case %#)',
  async (fingerprints) => {
    const { sendRequest } = await startServerForTest({
      environment: { ANDROID_CERT_SHA256: fingerprints.join(', ') },
    });
    const { body } = await sendRequest('GET /.well-known/assetlinks.json');
    expect(body[0].target.sha256_cert_fingerprints).toEqual(fingerprints);
  },
);
