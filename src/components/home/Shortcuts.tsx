import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHORTCUTS = [
  { screen: 'PriceHistory', icon: 'trending-up', label: 'Price history' },
  { screen: 'PriceLists', icon: 'list', label: 'My price lists' },
  { screen: 'Calculator', icon: 'sliders', label: 'Calculator' },
  { screen: 'Buyers', icon: 'map-pin', label: 'Buyers' },
  { screen: 'Account', icon: 'user', label: 'Account' },
] as const;

/** As in a tab bar, the labels grow only as far as five of them fit in a row. */
const MAX_FONT_SCALE = 1.15;

type ShortcutScreen = (typeof SHORTCUTS)[number]['screen'];

export function Shortcuts({ onOpen }: { onOpen: (screen: ShortcutScreen) => void }) {
  return (
    <Row gap={10} style={styles.row}>
      {SHORTCUTS.map(({ screen, icon, label }) => (
        <Touchable
          key={screen}
          onPress={() => onOpen(screen)}
          style={[styles.shortcut, label.includes(' ') && styles.wrappable]}
        >
          <Icon name={icon} size={22} color="brand" />
          <Text size="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'space-between' },
  shortcut: { alignItems: 'center', gap: 2 },
  wrappable: { flexShrink: 1 },
});
