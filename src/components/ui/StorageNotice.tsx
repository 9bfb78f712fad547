import { useStore } from 'zustand';
import { useDeviceState } from '../../context/deviceState';
import { Button } from './Button';
import { Notice } from './Notice';

const MESSAGES = {
  full: "This phone's storage is full, so your last change isn't saved on it. Free some space and make the change again.",
  unreadable:
    "Some of what Troyline saved on this phone couldn't be read just now. It is still there, but changes to it aren't saved. Close the app and open it again.",
  damaged:
    "Some of what Troyline saved on this phone couldn't be read and was reset. Anything saved to your account is safe.",
};

export function StorageNotice() {
  const { errorStore } = useDeviceState().storage;
  const storageError = useStore(errorStore);
  if (!storageError) return null;
  return (
    <Notice isWarning message={MESSAGES[storageError]}>
      <Button variant="link" label="Dismiss" onPress={() => errorStore.setState(null)} />
    </Notice>
  );
}
