import { useEffect, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions, type TextInput } from 'react-native';
import { RegionBuyers } from '../components/buyers/RegionBuyers';
import { SearchField } from '../components/catalog/SearchField';
import { SearchResultList } from '../components/catalog/SearchResultList';
import { Button } from '../components/ui/Button';
import { Frame } from '../components/ui/Frame';
import { BackButton } from '../components/ui/Screen';
import { usePreferences } from '../context/preferences';
import { useBuyers } from '../hooks/useBuyers';
import { useCatalystSearch } from '../hooks/useCatalystSearch';
import { useRecentSearches } from '../hooks/useRecentSearches';
import type { ScreenProps } from '../navigation/routes';

/** On a shorter screen, a second buyer would push the first match under the keyboard. */
const MIN_HEIGHT_FOR_TWO_BUYERS = 800;

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const search = useCatalystSearch(route.params);
  const { q, mode } = search;
  const inputRef = useRef<TextInput>(null);
  const { recordSearch } = useRecentSearches();
  const buyerCount = useWindowDimensions().height >= MIN_HEIGHT_FOR_TWO_BUYERS ? 2 : 1;
  const buyers = useBuyers(usePreferences().pricing.region, buyerCount);

  useEffect(() => navigation.setParams({ q: q || undefined, mode }), [navigation, q, mode]);

  const header = (
    <>
      <BackButton />
      <View style={styles.field}>
        <SearchField
          search={search}
          inputRef={inputRef}
          autoFocus={search.text === ''}
          onSubmit={() => recordSearch({ q: search.text, mode })}
        />
      </View>
    </>
  );

  return (
    <Frame header={header}>
      <SearchResultList
        search={search}
        header={
          <RegionBuyers
            resource={buyers}
            onOpenBuyer={(id) => navigation.navigate('Buyer', { id })}
            onSeeAll={() => navigation.navigate('Buyers')}
          />
        }
        noMatchAction={
          <Button
            icon="sliders"
            label="Try your own figures"
            onPress={() => navigation.navigate('Calculator')}
          />
        }
        onPick={({ id }) => {
          recordSearch({ q, mode });
          navigation.navigate('Catalyst', { id });
        }}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, paddingRight: 12 } });
