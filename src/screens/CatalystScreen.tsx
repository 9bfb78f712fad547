import { describeVehicle } from '@troyline/domain/search/vehicleWords';
import { RegionBuyers } from '../components/buyers/RegionBuyers';
import { GALLERY_HEIGHT, PhotoGallery } from '../components/catalog/PhotoGallery';
import { SpecificationTable } from '../components/catalog/SpecificationTable';
import { ValueCard } from '../components/catalog/ValueCard';
import { Body } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { Row } from '../components/ui/layout';
import { PriceNotices } from '../components/ui/PriceNotices';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { TargetCard } from '../components/watchlist/TargetCard';
import { WatchButton } from '../components/watchlist/WatchButton';
import { usePreferences } from '../context/preferences';
import { useWatchlist } from '../context/watchlist';
import { useBuyers } from '../hooks/useBuyers';
import { useCatalyst } from '../hooks/useCatalyst';
import type { ScreenProps } from '../navigation/routes';

const BUYER_COUNT = 5;

export function CatalystScreen({ route, navigation }: ScreenProps<'Catalyst'>) {
  const catalystId = route.params.id;
  const resource = useCatalyst(catalystId);
  const buyers = useBuyers(usePreferences().pricing.region, BUYER_COUNT);
  const { watchlist } = useWatchlist();
  // A starred catalyst that has left the catalog still needs its star, to be taken off the list.
  const identity = resource.value ?? watchlist.find(({ id }) => id === catalystId);

  return (
    <Screen
      title={identity?.code ?? 'Catalyst'}
      titleFont={identity && 'monoBold'}
      subtitle={resource.value && describeVehicle(resource.value)}
      actions={
        identity && (
          <WatchButton catalyst={identity} onOpenWatchlist={() => navigation.popToTop()} />
        )
      }
    >
      <Body onRefresh={() => Promise.all([resource.refresh(), buyers.refresh()])}>
        <ResourceView resource={resource} skeletonHeights={[GALLERY_HEIGHT, 204, 48, 280]}>
          {(catalyst) => (
            <>
              <PriceNotices
                quotedAt={catalyst.value?.quotedAt}
                outdatedReason={resource.outdatedReason}
              />
              <PhotoGallery photoIds={catalyst.photoIds} />
              <ValueCard
                catalyst={catalyst}
                onOpenHistory={() =>
                  navigation.navigate('PriceHistory', { catalystId, range: '30' })
                }
              />
              <Row wrap>
                {catalyst.value && (
                  <Button
                    fill
                    label="How it's calculated"
                    onPress={() => navigation.navigate('Calculation', { id: catalystId })}
                  />
                )}
                <Button
                  fill
                  variant="primary"
                  label="Add to price list"
                  onPress={() => navigation.navigate('AddToPriceList', { catalystId })}
                />
              </Row>
              <TargetCard catalystId={catalyst.id} currency={catalyst.prices.currency} />
              <SpecificationTable catalyst={catalyst} />
              <RegionBuyers
                resource={buyers}
                catalyst={catalyst}
                onOpenBuyer={(id) => navigation.navigate('Buyer', { id, catalystId })}
                onSeeAll={() => navigation.navigate('Buyers', { catalystId })}
              />
            </>
          )}
        </ResourceView>
      </Body>
    </Screen>
  );
}
