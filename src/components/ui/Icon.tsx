import Feather from '@expo/vector-icons/Feather';
import { useColors } from '../../context/theme';
import type { ColorName } from '../../utils/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
