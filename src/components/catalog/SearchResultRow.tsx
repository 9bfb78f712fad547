import type { SearchResult } from '@troyline/domain/api/search';
import { describeVehicle } from '@troyline/domain/search/vehicleWords';
import { View } from 'react-native';
import { Text, type TextProps } from '../ui/Text';
import { CatalystRow } from './CatalystRow';
import { MarkedCode } from './MarkedCode';

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
  /** False while the row answers an earlier query than the one in the field. */
  isCurrent: boolean;
  onPress: () => void;
}

export function SearchResultRow({ result, query, isCurrent, onPress }: SearchResultRowProps) {
  const { code, match, matchedAlias } = result;
  const renderMatchedCode = (matchedCode: string, size?: TextProps['size']) =>
    match === 'close' ? <MarkedCode code={matchedCode} query={query} size={size} /> : matchedCode;

  return (
    <View style={{ opacity: isCurrent ? 1 : 0.5 }}>
      <CatalystRow catalystId={result.id} onPress={onPress}>
        <Text font="monoBold" testID="result-code">
          {matchedAlias === null ? renderMatchedCode(code) : code}
        </Text>
        {matchedAlias !== null && (
          <Text size="caption" color="muted">
            also{' '}
            <Text size="caption" font="mono">
              {renderMatchedCode(matchedAlias, 'caption')}
            </Text>
          </Text>
        )}
        <Text size="caption" color="muted" numberOfLines={1}>
          {describeVehicle(result)}
        </Text>
        {match === 'exact' && (
          <Text size="caption" font="bold" color="brand">
            {isCurrent ? 'Exact match' : '…'}
          </Text>
        )}
      </CatalystRow>
    </View>
  );
}
