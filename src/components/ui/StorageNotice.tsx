import { useStore } from 'zustand';
import { useDeviceState } from '../../context/deviceState';
import { Button } from './Button';
import { Notice } from './Notice';

const MESSAGES = {
  full: "This phone's storage is full, so your last change isn't saved on it. Free some space and make the change again.",
  damaged:
    "Some of what Troyline saved on this phone couldn't be read and was reset. Anything saved to your account is safe.",
};

export function StorageNotice() {
  const { faultStore } = useDeviceState().storage;
  const fault = useStore(faultStore);
  if (!fault) return null;
  return (
    <Notice isWarning message={MESSAGES[fault]}>
      <Button variant="link" label="Dismiss" onPress={() => faultStore.setState(null)} />
    </Notice>
  );
}
