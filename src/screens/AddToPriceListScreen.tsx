import { ListOverview } from '../components/priceLists/ListOverview';
import { PriceListGate } from '../components/priceLists/PriceListGate';
import { Body } from '../components/ui/Body';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useCatalyst } from '../hooks/useCatalyst';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Add to price list';

export function AddToPriceListScreen({ route, navigation }: ScreenProps<'AddToPriceList'>) {
  const resource = useCatalyst(route.params.catalystId);
  const catalyst = resource.value;
  return (
    <PriceListGate title={TITLE}>
      {(priceLists) => (
        <Screen title={TITLE} subtitle={catalyst && `Pick a list for ${catalyst.code}`}>
          {catalyst ? (
            <ListOverview
              priceLists={priceLists}
              onChoose={(id) => {
                const quantity = priceLists.addUnit(id, catalyst);
                if (quantity !== null) navigation.replace('PriceListEditor', { id });
              }}
            />
          ) : (
            <Body>
              <PendingView resource={resource} skeletonHeights={[48, 180]} />
            </Body>
          )}
        </Screen>
      )}
    </PriceListGate>
  );
}
