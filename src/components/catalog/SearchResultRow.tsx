import type { CatalystRecord } from '@troyline/domain/api/catalog';
import { formatNumber } from '@troyline/domain/format';
import { markDifferences, markExtraCharacters } from '@troyline/domain/search/markDifferences';
import { describeVehicle } from '@troyline/domain/search/vehicleWords';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useStoredCatalysts } from '../../hooks/useCatalysts';
import { useCatalystTrend } from '../../hooks/useTrend';
import { TrendRow } from '../chart/TrendRow';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Text, type TextProps } from '../ui/Text';
import { MarkedCode } from './MarkedCode';

function CodeCaption({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Text size="caption" color="muted">
      {label}{' '}
      <Text size="caption" font="mono">
        {children}
      </Text>
    </Text>
  );
}

interface SearchResultRowProps {
  catalystId: string;
  matchedAlias: string | null;
  /** For a close match, the typed text whose differences are marked. */
  closeQuery: string | null;
  /** Shown under an exact match. */
  matchLabel: string | null;
  hasThumbnail: boolean;
  hasWeight: boolean;
  onPick: (catalyst: CatalystRecord) => void;
}

/** Its props are primitives, so a row that stays while the user types is not rendered again. */
export const SearchResultRow = memo(function SearchResultRow(props: SearchResultRowProps) {
  const { catalystId, matchedAlias, closeQuery, matchLabel, hasThumbnail, hasWeight } = props;
  const [catalyst] = useStoredCatalysts([catalystId]);
  const trend = useCatalystTrend(catalyst?.isWithdrawn ? undefined : catalyst);
  if (!catalyst) return null;

  const matchedCode = matchedAlias ?? catalyst.code;
  const renderMatchedCode = (size?: TextProps['size']) =>
    closeQuery === null ? (
      matchedCode
    ) : (
      <MarkedCode segments={markDifferences(matchedCode, closeQuery)} size={size} />
    );
  const querySegments =
    closeQuery === null ? null : markExtraCharacters(matchedCode, closeQuery.toUpperCase());
  const weightText = hasWeight && `${formatNumber(catalyst.monolithWeightKg)} kg`;
  const thumbnail = hasThumbnail && (
    <Picture
      mediaId={catalyst.photoIds[0]}
      size="thumbnail"
      placeholder={<Icon name="image" color="muted" />}
      style={styles.thumbnail}
    />
  );

  return (
    <TrendRow leading={thumbnail} trend={trend} onPress={() => props.onPick(catalyst)}>
      <Text font="monoBold" testID="result-code">
        {matchedAlias === null ? renderMatchedCode() : catalyst.code}
      </Text>
      {matchedAlias !== null && (
        <CodeCaption label="also">{renderMatchedCode('caption')}</CodeCaption>
      )}
      {querySegments && (
        <CodeCaption label="you typed">
          <MarkedCode segments={querySegments} size="caption" />
        </CodeCaption>
      )}
      <Text size="caption" color="muted" numberOfLines={hasWeight ? 2 : 1}>
        {[weightText, describeVehicle(catalyst)].filter(Boolean).join(' · ')}
      </Text>
      {matchLabel !== null && (
        <Text size="caption" font="bold" color="brand">
          {matchLabel}
        </Text>
      )}
      {typeof trend?.value === 'string' && Number(trend.value) === 0 && (
        <Text size="caption" color="muted">
          below recovery cost
        </Text>
      )}
    </TrendRow>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: 10 },
});
