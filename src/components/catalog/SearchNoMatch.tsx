import type { SearchMode } from '@troyline/domain/api/search';
import { WILDCARD, isSearchable } from '@troyline/domain/search/keys';
import { looksLikeCarName } from '@troyline/domain/search/vehicleQuery';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAccessibility';
import type { CatalystSearch } from '../../hooks/useCatalystSearch';
import type { SearchResults } from '../../hooks/useSearchResults';
import { CardList } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { StampGuide } from './StampGuide';

interface NoMatchProps {
  /** From the server, without a direct match. */
  results: SearchResults;
}

/** Home opens the search in code mode whatever is typed, so the text counts as well as the mode. */
function isCarSearch({ mode, items, request }: SearchResults): boolean {
  if (mode === 'model') return true;
  return request.fallback === true && items.length === 0 && looksLikeCarName(request.q);
}

function describeNoMatch(results: SearchResults): string | undefined {
  const { q } = results.request;
  if (isCarSearch(results)) return `No car matches '${q}'. Check the brand and model`;
  // Every match of a wildcard query is a close match.
  if (q.includes(WILDCARD) && results.items.length > 0) return undefined;
  return `No catalyst matches '${q}'. Check the characters on the body`;
}

export function NoMatchHeading({ results }: NoMatchProps) {
  const message = describeNoMatch(results);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="status" accessibilityLiveRegion="polite" size="heading" style={styles.heading}>
      {message}
    </Text>
  );
}

export function NoMatchAdvice({ results, search }: NoMatchProps & { search: CatalystSearch }) {
  const { q, fallback } = results.request;

  function switchMode(mode: SearchMode): void {
    // With `fallback`, cars were already searched; only a code can still have close matches.
    if (fallback && (mode === 'model' || looksLikeCarName(q))) search.clearText();
    search.chooseMode(mode);
  }

  if (isCarSearch(results)) {
    const shorterQuery = q.replace(/\s*\S+$/, '');
    return (
      <CardList>
        <ListRow
          leading={<Icon name="type" color="muted" />}
          title="Type only the brand and model"
          caption="For example: VW Golf. Leave out the engine and the trim."
        />
        {isSearchable(shorterQuery) && (
          <ListRow
            leading={<Icon name="search" color="brand" />}
            title={`Search for “${shorterQuery}”`}
            titleProps={{ font: 'bold' }}
            onPress={() => search.setText(shorterQuery)}
          />
        )}
        <ListRow
          leading={<Icon name="hash" color="brand" />}
          title="Search by code"
          titleProps={{ font: 'bold' }}
          caption="The same converter is often listed under another car."
          onPress={() => switchMode('code')}
        />
      </CardList>
    );
  }

  return (
    <CardList>
      <ListRow
        leading={<Icon name="truck" color="brand" />}
        title="Search by car"
        titleProps={{ font: 'bold' }}
        caption="If the code is gone, see which converters fit."
        onPress={() => switchMode('model')}
      />
      <ListRow
        leading={<Icon name="help-circle" color="muted" />}
        title="Type ? for a character you can't read"
        caption="For example: AB1 2?4 CD"
      />
      <StampGuide />
    </CardList>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: 4 } });
