import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../src/utils/apiClient';
import { getLastSmsEndpoint } from '../devApi';

export const smsPreviewStore = createStore<string | null>(() => null);

/** Shows the text message on screen after a code is requested, until the sign-in succeeds. */
export function withSmsPreview(api: ApiClient): ApiClient {
  return {
    baseUrl: api.baseUrl,
    async request(endpoint, input, options) {
      const response = await api.request(endpoint, input, options);
      if (endpoint.url === verifySignInCodeEndpoint.url) smsPreviewStore.setState(null);
      if (endpoint.url === requestSignInCodeEndpoint.url) {
        const { text } = await api.request(getLastSmsEndpoint, {
          querystring: response as { phone: string },
        });
        smsPreviewStore.setState(text);
      }
      return response;
    },
  };
}
