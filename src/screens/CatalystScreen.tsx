import type { BuyerSummary } from '@troyline/domain/api/buyers';
import type { CatalystDetail, CatalystRecord } from '@troyline/domain/api/catalog';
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
import { WatchButton } from '../components/watchlist/WatchButton';
import { WatchCard } from '../components/watchlist/WatchCard';
import { usePreferences } from '../context/preferences';
import { useWatchlist } from '../context/watchlist';
import { useBuyers } from '../hooks/useBuyers';
import { useCatalyst } from '../hooks/useCatalyst';
import type { ScreenProps } from '../navigation/routes';
import type { OutdatedReason, Resource } from '../utils/resource';
import { toCatalystSubject } from '../utils/watchlist/subjects';
import { isCatalystWatch } from '../utils/watchlist/watches';

const BUYER_COUNT = 5;

export function CatalystScreen({ route, navigation }: ScreenProps<'Catalyst'>) {
  const catalystId = route.params.id;
  const resource = useCatalyst(catalystId);
  const buyers = useBuyers(usePreferences().pricing.region, BUYER_COUNT);
  const { watchlist } = useWatchlist();
  // A starred catalyst that has left the catalog still needs its star, to be taken off the list.
  const identity =
    resource.value ?? watchlist.filter(isCatalystWatch).find(({ id }) => id === catalystId);

  return (
    <Screen
      title={identity?.code ?? 'Catalyst'}
      titleFont={identity && 'monoBold'}
      subtitle={resource.value && describeVehicle(resource.value)}
      actions={
        identity && (
          <WatchButton
            subject={{
              kind: 'catalyst',
              id: identity.id,
              label: identity.code,
              catalyst: resource.value,
            }}
          />
        )
      }
    >
      <Body onRefresh={() => Promise.all([resource.refresh(), buyers.refresh()])}>
        <ResourceView resource={resource} skeletonHeights={[GALLERY_HEIGHT, 204, 48, 280]}>
          {(catalyst) => (
            <CatalystBlocks
              catalyst={catalyst}
              outdatedReason={resource.outdatedReason}
              buyers={buyers}
              navigation={navigation}
            />
          )}
        </ResourceView>
      </Body>
    </Screen>
  );
}

interface CatalystBlocksProps extends Pick<ScreenProps<'Catalyst'>, 'navigation'> {
  catalyst: CatalystRecord & CatalystDetail;
  outdatedReason: OutdatedReason | null;
  buyers: Resource<BuyerSummary[]>;
}

function CatalystBlocks({ catalyst, outdatedReason, buyers, navigation }: CatalystBlocksProps) {
  const catalystId = catalyst.id;
  return (
    <>
      <PriceNotices quotedAt={catalyst.value?.quotedAt} outdatedReason={outdatedReason} />
      <PhotoGallery photoIds={catalyst.photoIds} />
      <ValueCard
        catalyst={catalyst}
        onOpenHistory={() => navigation.navigate('PriceHistory', { catalystId, range: '30' })}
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
      <WatchCard subject={toCatalystSubject(catalyst)} />
      <RegionBuyers
        resource={buyers}
        catalyst={catalyst}
        onOpenBuyer={(id) => navigation.navigate('Buyer', { id, catalystId })}
        onSeeAll={() => navigation.navigate('Buyers', { catalystId })}
      />
      <SpecificationTable catalyst={catalyst} />
    </>
  );
}
