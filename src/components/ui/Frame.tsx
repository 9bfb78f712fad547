import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/theme';
import { MAX_COLUMN_WIDTH } from '../../utils/theme';
import { Column, Row } from './layout';
import { Text, type TextProps } from './Text';

/** A full-height centred column under a header row, clear of the status bar and the keyboard. */
export function Frame({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    // On iOS the scroll view insets itself for the keyboard.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={styles.background}
    >
      <View style={[styles.column, { paddingTop: top }]}>
        <Row gap={0} style={styles.header}>
          {header}
        </Row>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export interface FrameTitleProps {
  title: string;
  titleFont?: TextProps['font'];
  subtitle?: string;
}

export function FrameTitle({ title, titleFont = 'bold', subtitle }: FrameTitleProps) {
  return (
    <Column fill>
      <Text role="heading" size="heading" font={titleFont} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text size="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  header: { minHeight: 68, paddingHorizontal: 4, paddingTop: 12, paddingBottom: 8 },
}));
