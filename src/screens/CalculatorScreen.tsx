import { OwnFiguresCalculator } from '../components/calculation/OwnFiguresCalculator';
import { Body } from '../components/ui/Body';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useCatalyst } from '../hooks/useCatalyst';
import { useLatestQuotes } from '../hooks/useLatestQuotes';
import type { ScreenProps } from '../navigation/routes';

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>) {
  const catalystId = route.params?.catalystId;
  const catalyst = useCatalyst(catalystId);
  const quotes = useLatestQuotes();
  const source = catalystId ? catalyst : quotes;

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
