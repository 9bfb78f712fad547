import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '@troyline/domain/api/signIn';
import { foldDigits } from '@troyline/domain/digits';
import { formatPhone } from '@troyline/domain/phone';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SignIn } from '../../hooks/useSignIn';
import { formatWait } from '../../utils/dates';
import { FONTS, FONT_SIZES } from '../../utils/theme';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** The code is checked as soon as its last digit is typed. */
export function CodeStep({ signIn, phone }: { signIn: SignIn; phone: string }) {
  const [code, setCode] = useState('');
  const waitSeconds = signIn.resendWaitSeconds;

  function handleChange(text: string): void {
    if (signIn.isVerifying) return;
    const digits = foldDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      signIn.verifyCode({ phone, code: digits }, { onError: () => setCode('') });
    }
  }

  return (
    <>
      <Text size="title" font="bold">
        Check your messages
      </Text>
      <Text color="muted">
        Type the {signIn.isCodeResent ? 'new code' : 'code'} sent to {formatPhone(phone)}.
      </Text>
      {signIn.isCodeDelayed && (
        <Notice
          icon="clock"
          message="Text messages are slow right now. If yours doesn't come, send a new code."
        />
      )}
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hint={signIn.isVerifying ? 'Checking…' : `It is good for ${CODE_LIFETIME_MINUTES} minutes.`}
        value={code}
        onChangeText={handleChange}
        readOnly={signIn.isLockedOut}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <ErrorNotice error={signIn.error} />
      <Button
        label={
          waitSeconds > 0 ? `Send a new code in ${formatWait(waitSeconds)}` : 'Send a new code'
        }
        isBusy={signIn.isRequesting}
        isDisabled={waitSeconds > 0}
        onPress={() => signIn.requestCode(phone)}
      />
      <Button variant="link" label="Use another number" onPress={signIn.changeNumber} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.monoBold, fontSize: FONT_SIZES.title, letterSpacing: 8 },
});
