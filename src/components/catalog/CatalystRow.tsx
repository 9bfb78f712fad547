import type { CatalystSummary } from '@troyline/domain/api/catalog';
import { NO_PRICE_TEXT, formatMoney } from '@troyline/domain/format';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { TrendRow } from '../chart/TrendRow';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';
import { ConverterDrawing } from './ConverterDrawing';

interface CatalystRowProps extends PropsWithChildren {
  /** `undefined` while the catalog's row is not at hand. */
  summary: CatalystSummary | undefined;
  onPress: () => void;
}

function formatValue(summary: CatalystSummary | undefined): string {
  if (!summary) return '–';
  return summary.value ? formatMoney(summary.value.net, summary.value.currency) : NO_PRICE_TEXT;
}

/** `children` are the lines that name the catalyst. */
export function CatalystRow({ summary, onPress, children }: CatalystRowProps) {
  return (
    <TrendRow
      leading={
        <Picture
          mediaId={summary?.photoIds[0]}
          size="thumbnail"
          placeholder={<ConverterDrawing />}
          style={styles.thumbnail}
        />
      }
      amount={formatValue(summary)}
      sparkline={summary?.sparkline ?? []}
      onPress={onPress}
    >
      {children}
      {summary?.value?.belowRecoveryCost && (
        <Text size="caption" color="muted">
          below recovery cost
        </Text>
      )}
    </TrendRow>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44, borderRadius: 10 } });
