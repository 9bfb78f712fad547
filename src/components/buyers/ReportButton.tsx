import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MailDraft } from '../../utils/mailDrafts';
import { OperatorMailDialog } from '../account/OperatorMailDialog';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ReportButton({ label, draft }: { label: string; draft: MailDraft }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.button}>
        <Row gap={6}>
          <Icon name="flag" size={14} color="muted" />
          <Text size="caption" color="muted">
            {label}
          </Text>
        </Row>
      </Touchable>
      {isOpen && (
        <OperatorMailDialog
          title={label}
          message="Tell us what is wrong. Only we see your report."
          draft={draft}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginBottom: -8 } });
