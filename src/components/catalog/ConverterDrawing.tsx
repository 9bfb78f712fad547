import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../context/theme';

/** Stands in for a photo that is missing or did not load. */
export function ConverterDrawing() {
  const { muted } = useColors();
  return (
    <Svg width="80%" height="60%" viewBox="0 0 120 40" testID="photo-placeholder">
      <Path d="M0 16h20L35 2h50l15 14h20v8h-20L85 38H35L20 24H0z" fill={muted} opacity={0.4} />
      <Path
        d="M36 2v36M84 2v36M45 12h30M45 20h30M45 28h30"
        stroke={muted}
        strokeWidth={1.6}
        opacity={0.6}
      />
    </Svg>
  );
}
