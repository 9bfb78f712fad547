import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Notice } from '../../src/components/ui/Notice';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import { SandboxDialog } from './SandboxDialog';
import { sandboxSheetStore } from './sandboxSubscriptionService';
import { smsPreviewStore } from './smsPreview';

export function DevOverlay({ isSampleData }: { isSampleData: boolean }) {
  const { top } = useSafeAreaInsets();
  const smsText = useStore(smsPreviewStore);
  const sandboxSheet = useStore(sandboxSheetStore);
  return (
    <View style={[styles.overlay, { top }]}>
      {isSampleData && (
        <Text size="caption" font="bold" color="brand" style={styles.label}>
          Sample data
        </Text>
      )}
      {smsText !== null && (
        <Touchable onPress={() => smsPreviewStore.setState(null)} style={styles.sms}>
          <Notice icon="message-square" message={`Stand-in SMS: ${smsText.split('.')[0]}`} />
        </Touchable>
      )}
      {sandboxSheet && <SandboxDialog {...sandboxSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 48,
    right: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  label: { marginRight: 36, fontSize: 11, lineHeight: 12, pointerEvents: 'none' },
  sms: { width: '100%', maxWidth: 400 },
});
