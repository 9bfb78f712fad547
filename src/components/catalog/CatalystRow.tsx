import { Decimal } from '@troyline/domain/decimal';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useStoredCatalysts } from '../../hooks/useCatalysts';
import { useCatalystTrend } from '../../hooks/useTrend';
import { TrendRow } from '../chart/TrendRow';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';
import { ConverterDrawing } from './ConverterDrawing';

interface CatalystRowProps extends PropsWithChildren {
  catalystId: string;
  onPress: () => void;
}

/** `children` are the lines that name the catalyst. */
export function CatalystRow({ catalystId, onPress, children }: CatalystRowProps) {
  const [catalyst] = useStoredCatalysts([catalystId]);
  const trend = useCatalystTrend(catalyst?.isWithdrawn ? undefined : catalyst);
  return (
    <TrendRow
      leading={
        <Picture
          mediaId={catalyst?.photoIds[0]}
          size="thumbnail"
          placeholder={<ConverterDrawing />}
          style={styles.thumbnail}
        />
      }
      trend={trend}
      onPress={onPress}
    >
      {children}
      {typeof trend?.value === 'string' && new Decimal(trend.value).isZero() && (
        <Text size="caption" color="muted">
          below recovery cost
        </Text>
      )}
    </TrendRow>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44, borderRadius: 10 } });
