import { buildCalculationTable } from '@troyline/domain/calculationTable';
import { scalePrices } from '@troyline/domain/prices';
import { CalculationTableView } from '../components/calculation/CalculationTableView';
import { PriceSourceNote } from '../components/calculation/PriceSourceNote';
import { NoQuoteNotice } from '../components/catalog/ValueCard';
import { Body } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { PriceNotices } from '../components/ui/PriceNotices';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useCatalyst } from '../hooks/useCatalyst';
import type { ScreenProps } from '../navigation/routes';

export function CalculationScreen({ route, navigation }: ScreenProps<'Calculation'>) {
  const resource = useCatalyst(route.params.id);
  return (
    <Screen title="How it's calculated" subtitle={resource.value?.code}>
      <Body onRefresh={resource.refresh}>
        <ResourceView resource={resource} skeletonHeights={[210, 22, 222, 80]}>
          {(catalyst) => {
            const { value, prices, deductions } = catalyst;
            const table = buildCalculationTable(catalyst, deductions, scalePrices(prices));
            return (
              <>
                <PriceNotices quotedAt={value?.quotedAt} outdatedReason={resource.outdatedReason} />
                {table ? (
                  <CalculationTableView
                    table={table}
                    inputs={catalyst}
                    totalLabel="Catalog value"
                  />
                ) : (
                  <NoQuoteNotice />
                )}
                <Button
                  icon="sliders"
                  label="Open in the calculator"
                  onPress={() => navigation.navigate('Calculator', { catalystId: catalyst.id })}
                />
                <PriceSourceNote prices={prices} quotedAt={value?.quotedAt} />
              </>
            );
          }}
        </ResourceView>
      </Body>
    </Screen>
  );
}
