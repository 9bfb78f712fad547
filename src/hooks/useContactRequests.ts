import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  listContactRequestsEndpoint,
  updateContactRequestEndpoint,
  type ContactRequest,
  type Mailbox,
} from '@troyline/domain/api/contactRequests';
import type { EndpointResponse } from '@troyline/domain/api/endpoint';
import { REFRESH_INTERVAL_MS, shouldRetry } from '../context/queries';
import { getUserQueryKey, type Account } from '../context/session';
import type { Resource } from '../utils/resource';

type MailboxPages = InfiniteData<EndpointResponse<typeof listContactRequestsEndpoint>>;
type StatusChange = Pick<ContactRequest, 'id' | 'status'>;

function getMailboxQueryKey(account: Account | null, box: Mailbox) {
  return [...getUserQueryKey(account?.user.id), 'contact-requests', box];
}

export function useMailbox(
  account: Account | null,
  box: Mailbox,
): Omit<Resource<ContactRequest[]>, 'outdatedReason'> & {
  openCount: number;
  loadMore: () => void;
} {
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: getMailboxQueryKey(account, box),
    queryFn: account
      ? ({ pageParam: cursor }) =>
          account.api.request(listContactRequestsEndpoint, { querystring: { box, cursor } })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return {
    value: data?.pages.flatMap((page) => page.items),
    openCount: data?.pages[0]?.openCount ?? 0,
    error,
    refresh: async () => account && (await refetch()),
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

function replaceRequest(mailbox: MailboxPages, saved: ContactRequest): MailboxPages {
  const pages = mailbox.pages.map((page) => ({
    ...page,
    items: page.items.map((request) => (request.id === saved.id ? saved : request)),
  }));
  return { ...mailbox, pages };
}

/** Changes are sent in order. Each request shows the outcome of its own latest change. */
export function useStatusChanges(account: Account) {
  const queryClient = useQueryClient();
  const queryKey = getMailboxQueryKey(account, 'received');
  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn: ({ id, status }: StatusChange) =>
      account.api.request(updateContactRequestEndpoint, { params: { id }, body: { status } }),
    retry: shouldRetry,
    scope: { id: 'contact-request-status' },
    onSuccess(saved) {
      queryClient.setQueryData<MailboxPages>(
        queryKey,
        (mailbox) => mailbox && replaceRequest(mailbox, saved),
      );
      void queryClient.invalidateQueries({ queryKey });
    },
  });
  const changes = useMutationState({
    filters: { mutationKey: queryKey },
    select: ({ state }) => ({
      ...(state.variables as StatusChange),
      isPending: state.status === 'pending',
      error: state.error,
    }),
  });
  const latestChangesById = new Map(changes.map((change) => [change.id, change]));

  return {
    changeStatus: mutate,
    /** A change whose response was lost has no error once `request` shows its status. */
    getError(request: ContactRequest): Error | null {
      const change = latestChangesById.get(request.id);
      return change && change.status !== request.status ? change.error : null;
    },
    applyPendingChange(request: ContactRequest): ContactRequest {
      const change = latestChangesById.get(request.id);
      return change?.isPending ? { ...request, status: change.status } : request;
    },
  };
}
