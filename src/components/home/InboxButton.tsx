import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_SHOWN_COUNT = 99;

export function InboxButton({ openCount, onPress }: { openCount: number; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={openCount > 0 ? `Inbox ${openCount} open` : 'Inbox'}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="inbox" size={22} />
      {openCount > 0 && (
        <View style={styles.badge}>
          <Text size="caption" font="bold" color="onBrand" align="center" allowFontScaling={false}>
            {openCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : openCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.brand,
  },
}));
