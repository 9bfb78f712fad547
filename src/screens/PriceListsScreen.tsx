import { ListOverview } from '../components/priceLists/ListOverview';
import { PriceListGate } from '../components/priceLists/PriceListGate';
import { Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'My price lists';

export function PriceListsScreen({ navigation }: ScreenProps<'PriceLists'>) {
  return (
    <PriceListGate title={TITLE}>
      {(priceLists) => (
        <Screen title={TITLE}>
          <ListOverview
            priceLists={priceLists}
            onChoose={(id) => navigation.navigate('PriceListEditor', { id })}
          />
        </Screen>
      )}
    </PriceListGate>
  );
}
