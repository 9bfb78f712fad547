import { useQuery } from '@tanstack/react-query';

/** The map page is large, so it is loaded only when a map is shown. */
export function useMapPage() {
  const { data, error, refetch } = useQuery({
    queryKey: ['map-page'],
    queryFn: async () => (await import('../../assets/map/page.json')).default.html,
    staleTime: Infinity,
  });
  return { value: data, error, refresh: refetch };
}
