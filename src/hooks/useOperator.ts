import { PRIVACY_PATH, getOperatorEndpoint } from '@troyline/domain/api/service';
import { openURL } from 'expo-linking';
import { useServices } from '../context/services';
import { useResource } from './useResource';

export function useOperatorEmail() {
  const { api } = useServices();
  return useResource({
    queryKey: ['operator-email'],
    load: async () => (await api.request(getOperatorEndpoint, {})).email,
    isPolled: false,
  });
}

export function useOpenPrivacyPolicy(): () => void {
  const { api } = useServices();
  return () => void openURL(`${api.baseUrl}${PRIVACY_PATH}`);
}
