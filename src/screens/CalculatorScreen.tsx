import { OwnFiguresCalculator } from '../components/calculation/OwnFiguresCalculator';
import { Body } from '../components/ui/Body';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useCatalyst } from '../hooks/useCatalyst';
import { usePricingInputs } from '../hooks/usePricingInputs';
import type { ScreenProps } from '../navigation/routes';

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>) {
  const catalystId = route.params?.catalystId;
  const catalyst = useCatalyst(catalystId);
  const pricingInputs = usePricingInputs();
  const source = catalystId ? catalyst : pricingInputs;

  return (
    <Screen
      title="Try your own figures"
      subtitle={catalyst.value && `Starting from ${catalyst.value.code}`}
    >
      {source.value ? (
        <OwnFiguresCalculator
          inputs={source.value}
          catalogAssay={catalyst.value}
          isOutdated={source.isOutdated}
        />
      ) : (
        <Body>
          <PendingView resource={source} skeletonHeights={[78, 280, 200]} />
        </Body>
      )}
    </Screen>
  );
}
