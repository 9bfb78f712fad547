import { isDirectMatch } from '@troyline/domain/search/matchCode';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { RegionBuyers } from '../components/buyers/RegionBuyers';
import { PriceGuideCard } from '../components/catalog/PriceGuideCard';
import { SearchField } from '../components/catalog/SearchField';
import { SearchResultList } from '../components/catalog/SearchResultList';
import { Button } from '../components/ui/Button';
import { Frame } from '../components/ui/Frame';
import { BackButton } from '../components/ui/Screen';
import { usePreferences } from '../context/preferences';
import { useBuyers } from '../hooks/useBuyers';
import { useCatalystSearch } from '../hooks/useCatalystSearch';
import { usePriceGuide } from '../hooks/usePriceGuide';
import { useSearchRecording } from '../hooks/useRecentSearches';
import { LINK_UPDATE_DELAY_MS, type ScreenProps } from '../navigation/routes';

/** On a shorter screen, a second buyer would push the first match under the keyboard. */
const MIN_HEIGHT_FOR_TWO_BUYERS = 800;

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const { search, inputRef } = useCatalystSearch(route.params);
  const { q, mode } = search.request;
  const results = search.results.value;
  const guide = usePriceGuide(search.results);
  const buyerCount = useWindowDimensions().height >= MIN_HEIGHT_FOR_TWO_BUYERS ? 2 : 1;
  const buyers = useBuyers(usePreferences().pricing.region, buyerCount);
  useSearchRecording(results);

  useEffect(() => {
    const updateLink = () => navigation.setParams({ q: q || undefined, mode });
    const timeout = setTimeout(updateLink, LINK_UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [navigation, q, mode]);

  const openCatalyst = useCallback(
    ({ id }: { id: string }) => navigation.navigate('Catalyst', { id }),
    [navigation],
  );

  const header = (
    <>
      <BackButton />
      <View style={styles.field}>
        <SearchField search={search} inputRef={inputRef} autoFocus={q === ''} />
      </View>
    </>
  );
  const buyersBlock = (
    <RegionBuyers
      resource={buyers}
      onOpenBuyer={(id) => navigation.navigate('Buyer', { id })}
      onSeeAll={() => navigation.navigate('Buyers')}
    />
  );

  return (
    <Frame header={header}>
      <SearchResultList
        search={search}
        totalCount={guide?.value?.matchCount}
        header={
          <>
            {guide && <PriceGuideCard guide={guide} isCurrent={search.isCurrent} />}
            {results?.items.some(isDirectMatch) && buyersBlock}
          </>
        }
        noMatchFooter={
          <>
            {buyersBlock}
            <Button
              variant="link"
              label="Have an assay? Use the calculator"
              onPress={() => navigation.navigate('Calculator')}
            />
          </>
        }
        onPick={openCatalyst}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, paddingRight: 12 } });
