import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** `purpose` completes "Sign in to …". Signing in returns to the screen that shows this prompt. */
export function SignInPrompt({ purpose }: { purpose: string }) {
  const navigation = useNavigation<Navigation>();
  return (
    <EmptyState
      icon="user"
      title={`Sign in to ${purpose}`}
      advice="All it takes is your phone number."
    >
      <Button variant="primary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
