import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../utils/theme';
import { Icon } from './Icon';
import { Column, Row, SplitRow } from './layout';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleProps?: TextProps;
  caption?: string;
  value?: string;
  valueProps?: TextProps;
  valueCaption?: string;
  leading?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, titleProps, caption, value, valueProps, valueCaption, leading, onPress } = props;
  const content = (
    <Row gap={10} style={styles.row} testID={props.testID}>
      {leading}
      <Column fill>
        <SplitRow>
          <Text {...titleProps} style={styles.label}>
            {title}
          </Text>
          {value !== undefined && (
            <Text font="bold" align="right" {...valueProps} style={styles.value}>
              {value}
            </Text>
          )}
        </SplitRow>
        {caption || valueCaption ? (
          <SplitRow>
            {caption ? (
              <Text size="caption" color="muted" style={styles.label}>
                {caption}
              </Text>
            ) : null}
            {valueCaption ? (
              <Text size="caption" color="muted" style={styles.value}>
                {valueCaption}
              </Text>
            ) : null}
          </SplitRow>
        ) : null}
      </Column>
      {onPress && <Icon name="chevron-right" size={18} color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A row of a table of facts: a quiet label and a plain value. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <SplitRow style={[styles.row, styles.centredLines]}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text align="right" style={styles.value}>
        {value}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingVertical: 8 },
  centredLines: { alignContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
