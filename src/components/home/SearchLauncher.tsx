import type { SearchRequest } from '@troyline/domain/api/search';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import { Chip, ChipScroller } from '../ui/Chip';
import { useFieldStyles } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const EXAMPLE_CODE = '1K0\u00a0178\u00a0EA';

interface SearchLauncherProps {
  hasWatches: boolean;
  onSearch: (request?: SearchRequest) => void;
}

export function SearchLauncher({ hasWatches, onSearch }: SearchLauncherProps) {
  const { recentSearches, clearSearches } = useRecentSearches();
  const isNewUser = !hasWatches && recentSearches.length === 0;
  return (
    <>
      <Touchable onPress={() => onSearch()} style={useFieldStyles().box}>
        <Row>
          <Icon name="search" color="muted" />
          <Column fill>
            <Text color="muted">Code, serial number or car model</Text>
          </Column>
        </Row>
      </Touchable>
      {isNewUser && (
        <Text size="caption" color="muted">
          Type the code stamped on the converter's body, such as{' '}
          <Text size="caption" font="monoBold">
            {EXAMPLE_CODE}
          </Text>
          . If you can't read it, type the car, such as{' '}
          <Text size="caption" font="bold">
            VW&nbsp;Golf
          </Text>
          .
        </Text>
      )}
      {recentSearches.length > 0 && (
        <ChipScroller>
          <Text size="caption" color="muted">
            Recent
          </Text>
          {recentSearches.map((request) => (
            <Chip key={request.q} onPress={() => onSearch(request)}>
              <Text size="caption" font={request.mode === 'code' ? 'mono' : 'regular'}>
                {request.mode === 'code' ? request.q.toUpperCase() : request.q}
              </Text>
            </Chip>
          ))}
          <Touchable aria-label="Clear recent searches" onPress={clearSearches}>
            <Text size="caption" font="bold" color="brand" align="center">
              Clear
            </Text>
          </Touchable>
        </ChipScroller>
      )}
    </>
  );
}
