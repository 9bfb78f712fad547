import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { findPosition } from '../utils/location';

const POSITION_QUERY_KEY = ['position'];
const POSITION_MAX_AGE_MS = 5 * 60_000;

/** The phone's position if permission was already given. Only `requestPosition` prompts for it. */
export function usePosition() {
  const queryClient = useQueryClient();
  const { data: position = null } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => findPosition({ mayPrompt: false }),
    staleTime: POSITION_MAX_AGE_MS,
  });
  const request = useMutation({
    mutationFn: () => findPosition({ mayPrompt: true }),
    onSuccess: (found) => queryClient.setQueryData(POSITION_QUERY_KEY, found),
  });
  return {
    position,
    requestPosition: () => request.mutateAsync(),
    isLocating: request.isPending,
    isUnavailable: request.data === null,
  };
}
