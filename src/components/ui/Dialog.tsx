import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { createThemedStyles } from '../../context/theme';
import { SCREEN_PADDING } from '../../utils/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Row } from './layout';
import { Modal } from './Modal';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

/**
 * A question or a short form. It is open while it is rendered. While `confirm.isBusy`, nothing
 * cancels it, because a request that was sent cannot be taken back.
 */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      transparent
      animationType="fade"
      onRequestClose={() => {
        if (!confirm.isBusy) onCancel();
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
          <Card style={styles.dialog}>
            <Text role="heading" size="heading" font="bold">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
            {children}
            <Row wrap>
              <Button fill label={cancelLabel} isDisabled={confirm.isBusy} onPress={onCancel} />
              <Button fill variant="primary" {...confirm} />
            </Row>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_PADDING,
    paddingTop: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SCREEN_PADDING,
  },
}));
