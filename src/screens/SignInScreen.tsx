import { getCallingCode } from '@troyline/domain/phone';
import { CodeStep } from '../components/account/CodeStep';
import { PhoneStep } from '../components/account/PhoneStep';
import { Body } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { usePreferences } from '../context/preferences';
import { useOpenPrivacyPolicy } from '../hooks/useOperator';
import { useSignIn } from '../hooks/useSignIn';
import type { ScreenProps } from '../navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { region } = usePreferences().pricing;
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const signIn = useSignIn(({ needsRegionStep }) => {
    if (!navigation.isFocused()) return;
    if (needsRegionStep) navigation.replace('Region', { after: 'sign-in' });
    else navigation.goBack();
  });
  return (
    <Screen title="Sign in">
      <Body>
        {signIn.codePhone === null ? (
          <PhoneStep signIn={signIn} callingCode={getCallingCode(region)} />
        ) : (
          <CodeStep signIn={signIn} phone={signIn.codePhone} />
        )}
        <Button variant="link" label="Privacy policy" onPress={openPrivacyPolicy} />
      </Body>
    </Screen>
  );
}
