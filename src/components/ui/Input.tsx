import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../../context/theme';
import { useFieldStyles } from './Field';
import { Row } from './layout';
import { WindowFocusContext } from './Modal';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  ref,
  autoFocus,
  leading,
  trailing,
  isInvalid,
  style,
  ...props
}: InputProps) {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // The native `autoFocus` acts only on mounting, which in a modal can be too early.
  const hasWindowFocus = use(WindowFocusContext);
  const [isAutoFocusDeferred] = useState(autoFocus && !hasWindowFocus);
  useEffect(() => {
    if (isAutoFocusDeferred && hasWindowFocus) inputRef.current?.focus();
  }, [isAutoFocusDeferred, hasWindowFocus]);

  return (
    <Row
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
        props.readOnly && fieldStyles.disabled,
      ]}
    >
      {leading}
      <TextInput
        {...props}
        ref={inputRef}
        autoFocus={autoFocus && !isAutoFocusDeferred}
        aria-disabled={props.readOnly}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.text, styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 11,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
