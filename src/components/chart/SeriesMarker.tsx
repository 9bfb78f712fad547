import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../context/theme';
import { MARKER_SIZE, type SeriesStyle } from '../../utils/chart/seriesStyle';

const VIEW_BOX = `${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}`;

export const SeriesMarker = memo(function SeriesMarker({ color, marker }: SeriesStyle) {
  return (
    <Svg
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      viewBox={VIEW_BOX}
      style={{ flexShrink: 0 }}
      aria-hidden
    >
      <Path d={marker} fill={useColors()[color]} />
    </Svg>
  );
});
