import { StyleSheet } from 'react-native';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHORTCUTS = [
  { screen: 'PriceHistory', icon: 'trending-up', label: 'Price history' },
  { screen: 'PriceLists', icon: 'list', label: 'My price lists' },
  { screen: 'Buyers', icon: 'map-pin', label: 'Buyers' },
  { screen: 'Account', icon: 'user', label: 'Account' },
  { screen: 'Calculator', icon: 'sliders', label: 'Calculator' },
  { screen: 'Inbox', icon: 'inbox', label: 'Inbox' },
] as const;

const HALF_WIDTH_COUNT = 4;

interface ShortcutsProps {
  /** `null` while signed out, which hides the Inbox. */
  openRequestCount: number | null;
  onOpen: (screen: (typeof SHORTCUTS)[number]['screen']) => void;
}

export function Shortcuts({ openRequestCount, onOpen }: ShortcutsProps) {
  const shortcuts = SHORTCUTS.filter(
    ({ screen }) => screen !== 'Inbox' || openRequestCount !== null,
  );
  return (
    <Row wrap style={styles.grid}>
      {shortcuts.map(({ screen, icon, label }, index) => (
        <Touchable
          key={screen}
          onPress={() => onOpen(screen)}
          style={index < HALF_WIDTH_COUNT ? styles.half : styles.full}
        >
          <Card style={styles.card}>
            <Icon name={icon} size={18} color="brand" />
            <Column fill>
              <Text font="bold">{label}</Text>
            </Column>
            {screen === 'Inbox' && Boolean(openRequestCount) && (
              <Badge label={`${openRequestCount} open`} color="brand" />
            )}
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: 4, alignItems: 'stretch' },
  half: { flexGrow: 1, flexBasis: 150 },
  full: { width: '100%' },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
