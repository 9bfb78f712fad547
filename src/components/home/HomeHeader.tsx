import { BRAND_MARK_PATH } from '@troyline/domain/brand';
import { getRegionName, type Pricing } from '@troyline/domain/regions';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../context/theme';
import { useTextColumnWidth } from '../../hooks/useColumnWidth';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

const MIN_WIDTH_FOR_REGION = 340;

export function HomeHeader({ children }: PropsWithChildren) {
  return (
    <Row fill gap={10} style={styles.header}>
      <Svg width={26} height={26} viewBox="0 0 24 24" aria-hidden>
        <Path d={BRAND_MARK_PATH} fill={useColors().brand} />
      </Svg>
      <Text role="heading" size="title" font="bold">
        Troyline
      </Text>
      <Row fill gap={4} style={styles.trailing}>
        {children}
      </Row>
    </Row>
  );
}

export function PricingChip({ pricing, onPress }: { pricing: Pricing; onPress: () => void }) {
  const regionName = getRegionName(pricing.region);
  const hasRoomForRegion = useTextColumnWidth() >= MIN_WIDTH_FOR_REGION;
  return (
    <Chip aria-label={`Region and currency: ${regionName} · ${pricing.currency}`} onPress={onPress}>
      <Text size="caption" numberOfLines={1} style={styles.regionName}>
        {hasRoomForRegion ? regionName : pricing.region}
      </Text>
      <Text size="caption">·&nbsp;{pricing.currency}</Text>
    </Chip>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 12 },
  trailing: { justifyContent: 'flex-end' },
  regionName: { flexShrink: 1, marginRight: -3 },
});
