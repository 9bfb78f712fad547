import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  advice?: string;
}

/** `children` are the buttons that lead on. */
export function EmptyState({ icon, title, advice, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column gap={12} style={styles.container}>
      <View style={styles.iconWell}>
        <Icon name={icon} size={24} color="muted" />
      </View>
      <Column gap={4}>
        <Text role="heading" size="heading" font="bold" align="center">
          {title}
        </Text>
        {advice ? (
          <Text color="muted" align="center">
            {advice}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: 24, paddingHorizontal: 16 },
  iconWell: { alignSelf: 'center', padding: 16, borderRadius: 28, backgroundColor: colors.well },
}));
