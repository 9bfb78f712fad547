import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_LENGTH, requestSignInCodeEndpoint } from '@troyline/domain/api/signIn';
import { useForm } from 'react-hook-form';
import type { SignIn } from '../../hooks/useSignIn';
import { formatWait } from '../../utils/dates';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function PhoneStep({ signIn, callingCode }: { signIn: SignIn; callingCode: string }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestSignInCodeEndpoint.schema.body),
    defaultValues: { phone: signIn.lastPhone ?? `${callingCode} ` },
  });
  const submitForm = handleSubmit(({ phone }) => signIn.requestCode(phone));
  return (
    <>
      <Text size="title" font="bold">
        Welcome to Troyline
      </Text>
      <Text color="muted">Sign in to keep price lists, send offers and register as a buyer.</Text>
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        hint={`With its country code. We'll text you a ${SIGN_IN_CODE_LENGTH}-digit code.`}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice error={signIn.error} />
      {signIn.resendWaitSeconds > 0 && (
        <Text size="caption" color="muted">
          Try again in {formatWait(signIn.resendWaitSeconds)}.
        </Text>
      )}
      <Button
        variant="primary"
        label="Send code"
        isBusy={signIn.isRequesting}
        onPress={submitForm}
      />
      <Button
        variant="link"
        label="I already have a code"
        onPress={handleSubmit(({ phone }) => signIn.openCodeStep(phone))}
      />
    </>
  );
}
