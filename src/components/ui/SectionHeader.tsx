import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from './layout';
import { Text } from './Text';

interface SectionHeaderProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

/** `children` is a control. Its touch target overhangs the header, which keeps its height. */
export function SectionHeader({ title, caption, children }: SectionHeaderProps) {
  return (
    <SplitRow style={styles.header}>
      <Text role="heading" size="heading" font="bold" style={styles.text}>
        {title}
      </Text>
      {caption ? (
        <Text size="caption" color="muted" style={styles.text}>
          {caption}
        </Text>
      ) : null}
      {children ? <View style={styles.control}>{children}</View> : null}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 4, marginBottom: -4 },
  text: { flexShrink: 1 },
  control: { marginVertical: -11 },
});
