import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Frame, FrameTitle } from './Frame';
import { IconButton } from './IconButton';
import { Modal } from './Modal';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A task that covers the screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const header = (
    <>
      <IconButton icon="x" label="Close" onPress={onClose} />
      <FrameTitle title={title} />
    </>
  );
  return (
    <Modal aria-label={title} animationType="slide" onRequestClose={onClose}>
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <Frame header={header}>{children}</Frame>
      </GestureHandlerRootView>
    </Modal>
  );
}
