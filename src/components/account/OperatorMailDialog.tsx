import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useOperatorEmail } from '../../hooks/useOperator';
import { buildMailtoUrl, type MailDraft } from '../../utils/mailDrafts';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface OperatorMailDialogProps {
  title: string;
  message: string;
  draft: MailDraft;
  onClose: () => void;
}

/** Shows the address as well as opening the draft, because a phone may have no mail app. */
export function OperatorMailDialog({ title, message, draft, onClose }: OperatorMailDialogProps) {
  const { value: email, error, refresh } = useOperatorEmail();
  const mailAppLaunch = useMutation({
    mutationFn: (recipient: string) => openURL(buildMailtoUrl(recipient, draft)),
    onSuccess: onClose,
  });
  const writeButton = {
    label: 'Write an e-mail',
    isDisabled: !email,
    onPress: () => email && mailAppLaunch.mutate(email),
  };
  const hasLoadFailed = !email && error !== null;

  return (
    <Dialog
      title={title}
      message={message}
      confirm={hasLoadFailed ? { label: 'Try again', onPress: refresh } : writeButton}
      cancelLabel="Close"
      onCancel={onClose}
    >
      {email !== undefined && (
        <Text font="bold" selectable>
          {email}
        </Text>
      )}
      {!email && !hasLoadFailed && <Skeleton heights={[20]} />}
      {hasLoadFailed && <ErrorNotice error={error} />}
      {mailAppLaunch.isError && (
        <Notice isWarning message="No e-mail app opened. Copy the address, and write to it." />
      )}
    </Dialog>
  );
}
