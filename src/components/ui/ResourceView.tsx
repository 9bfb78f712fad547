import type { ReactNode } from 'react';
import type { Resource } from '../../utils/resource';
import { ConnectionError, getErrorMessage, hasStatus, isRejection } from '../../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface PendingViewProps {
  resource: Pick<Resource<unknown>, 'error' | 'refresh'>;
  skeletonHeights: number[];
}

export function IncompleteLinkView() {
  return (
    <EmptyState
      icon="link"
      title="This link is not complete."
      advice="Go back, or ask for it again."
    />
  );
}

/** The loading or error state of a resource that has no value. */
export function PendingView({ resource: { error, refresh }, skeletonHeights }: PendingViewProps) {
  if (!error) return <Skeleton heights={skeletonHeights} />;
  if (hasStatus(error, 400)) return <IncompleteLinkView />;
  return (
    <EmptyState
      icon={error instanceof ConnectionError ? 'wifi-off' : 'alert-circle'}
      title={getErrorMessage(error)}
    >
      {!isRejection(error) && <Button label="Try again" onPress={refresh} />}
    </EmptyState>
  );
}

interface ResourceViewProps<Value> extends PendingViewProps {
  resource: Omit<Resource<Value>, 'outdatedReason'>;
  children: (value: Value) => ReactNode;
}

export function ResourceView<Value>({ children, ...props }: ResourceViewProps<Value>) {
  const { value } = props.resource;
  return value === undefined ? <PendingView {...props} /> : children(value);
}
