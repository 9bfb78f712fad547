import { useQuery } from '@tanstack/react-query';

/** Loads a module on first use. On the web that is a download, which can fail and be retried. */
export function useDeferredModule<Module>(name: string, importModule: () => Promise<Module>) {
  const { data, error, refetch } = useQuery({
    queryKey: ['module', name],
    queryFn: importModule,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  return { value: data, error, refresh: refetch };
}
