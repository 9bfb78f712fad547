import { getSharedListEndpoint } from '@troyline/domain/api/sharing';
import { useServices } from '../context/services';
import { useResource } from './useResource';

/** Never saved on the phone, so revoking a link takes effect everywhere. */
export function useSharedList(token: string) {
  const { api } = useServices();
  return useResource({
    queryKey: ['shared-list', token],
    load: () => api.request(getSharedListEndpoint, { params: { token } }),
  });
}
