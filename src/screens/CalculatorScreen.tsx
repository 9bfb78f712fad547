import { getPricingInputs } from '@troyline/domain/valuation';
import { Calculator } from '../components/calculation/Calculator';
import { Body } from '../components/ui/Body';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useMarket } from '../context/market';
import { useCatalyst } from '../hooks/useCatalyst';
import type { ScreenProps } from '../navigation/routes';

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>) {
  const catalystId = route.params?.catalystId;
  const catalyst = useCatalyst(catalystId);
  const market = useMarket();
  const source = catalystId ? catalyst : market;

  return (
    <Screen title="Calculator" subtitle={catalyst.value && `Starting from ${catalyst.value.code}`}>
      {source.value && market.value ? (
        <Calculator inputs={getPricingInputs(market.value)} catalogAssay={catalyst.value} />
      ) : (
        <Body>
          <PendingView resource={source} skeletonHeights={[78, 280, 200]} />
        </Body>
      )}
    </Screen>
  );
}
