import { getRegionName } from '@troyline/domain/regions';
import { formatCount } from '@troyline/domain/text';
import { useState } from 'react';
import { RegionSelect } from '../components/account/RegionSelect';
import { BuyerMap } from '../components/buyers/BuyerMap';
import { BuyerRow } from '../components/buyers/BuyerRow';
import { FixedBody, ListBody } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { SectionHeader } from '../components/ui/SectionHeader';
import { Segmented } from '../components/ui/Segmented';
import { usePreferences } from '../context/preferences';
import { useBuyers } from '../hooks/useBuyers';
import { usePosition } from '../hooks/usePosition';
import type { ScreenProps } from '../navigation/routes';

const VIEWS = ['list', 'map'] as const;
const VIEW_LABELS = { list: 'List', map: 'Map' };

export function BuyersScreen({ route, navigation }: ScreenProps<'Buyers'>) {
  const [region, setRegion] = useState(usePreferences().pricing.region);
  const locator = usePosition();
  const resource = useBuyers(region);
  const buyers = resource.value;
  const view = route.params?.view === 'map' ? 'map' : 'list';
  const openBuyer = (id: string) =>
    navigation.navigate('Buyer', { id, catalystId: route.params?.catalystId });

  const filters = (
    <>
      <RegionSelect value={region} onChange={setRegion} />
      <Segmented
        label="View"
        options={VIEWS}
        optionLabels={VIEW_LABELS}
        value={view}
        onChange={(nextView) => navigation.setParams({ view: nextView })}
      />
    </>
  );

  if (view === 'map' && buyers?.length) {
    return (
      <Screen title="Buyers">
        <FixedBody>
          {filters}
          <BuyerMap buyers={buyers} region={region} onOpenBuyer={openBuyer} />
        </FixedBody>
      </Screen>
    );
  }

  const header = (
    <>
      {!locator.position && (
        <Button
          icon="navigation"
          label="Sort by distance"
          isBusy={locator.isLocating}
          onPress={locator.requestPosition}
        />
      )}
      {!locator.position && locator.isUnavailable && (
        <Notice message="Location is off or not allowed, so buyers are sorted by name." />
      )}
      <SectionHeader
        title={formatCount(buyers?.length ?? 0, 'buyer')}
        caption={locator.position ? 'nearest first' : 'by name'}
      />
    </>
  );
  return (
    <Screen title="Buyers">
      <ListBody
        sections={[{ key: 'buyers', header, data: buyers ?? [] }]}
        renderItem={(buyer) => <BuyerRow buyer={buyer} onPress={() => openBuyer(buyer.id)} />}
        onRefresh={resource.refresh}
      >
        {filters}
        {!buyers && <PendingView resource={resource} skeletonHeights={[48, 220]} />}
        {buyers?.length === 0 && (
          <EmptyState
            icon="map-pin"
            title={`No buyers in ${getRegionName(region)} yet`}
            advice="Try a neighbouring region."
          />
        )}
      </ListBody>
    </Screen>
  );
}
