import { StyleSheet } from 'react-native';
import type { ColorName } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
