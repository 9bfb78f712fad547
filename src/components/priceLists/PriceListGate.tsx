import type { ReactNode } from 'react';
import { useListSync } from '../../context/priceLists';
import { useAccount } from '../../context/session';
import { usePriceLists, type PriceLists } from '../../hooks/usePriceLists';
import type { ListSync } from '../../utils/priceLists/listSync';
import { SignInPrompt } from '../account/SignInPrompt';
import { Body } from '../ui/Body';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

interface PriceListGateProps {
  title: string;
  children: (priceLists: PriceLists) => ReactNode;
}

/** Shows the signed-out or loading state of a price-list screen until the user's lists are open. */
export function PriceListGate({ title, children }: PriceListGateProps) {
  const account = useAccount();
  const sync = useListSync();
  if (sync) return <OpenLists sync={sync}>{children}</OpenLists>;
  return (
    <Screen title={title}>
      <Body>
        {account ? <Skeleton heights={[48, 180]} /> : <SignInPrompt purpose="keep price lists" />}
      </Body>
    </Screen>
  );
}

function OpenLists({ sync, children }: { sync: ListSync } & Pick<PriceListGateProps, 'children'>) {
  return children(usePriceLists(sync));
}
