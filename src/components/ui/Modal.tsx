import { createContext, useState } from 'react';
import { Modal as NativeModal, Platform, type ModalProps } from 'react-native';

/** Android sends `onShow` shortly before the modal's window has the input focus. */
const WINDOW_FOCUS_DELAY_MS = 100;

/** Android shows no keyboard for a field that is focused before its window is. */
export const WindowFocusContext = createContext(true);

/** A full-screen modal, which tells its fields when they can take the focus. */
export function Modal({ children, ...props }: Omit<ModalProps, 'onShow'>) {
  const [hasWindowFocus, setHasWindowFocus] = useState(Platform.OS !== 'android');
  return (
    <NativeModal
      {...props}
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setTimeout(() => setHasWindowFocus(true), WINDOW_FOCUS_DELAY_MS)}
    >
      <WindowFocusContext value={hasWindowFocus}>{children}</WindowFocusContext>
    </NativeModal>
  );
}
