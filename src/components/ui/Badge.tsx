import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import type { ColorName } from '../../utils/theme';
import { Text } from './Text';

export function Badge({ label, color }: { label: string; color: ColorName }) {
  return (
    <View style={useStyles().badge}>
      <Text size="caption" font="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
    backgroundColor: colors.well,
  },
}));
