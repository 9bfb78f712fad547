import { useNavigation } from '@react-navigation/native';
import type { FallbackProps } from 'react-error-boundary';
import { HomeHeader } from '../components/home/HomeHeader';
import { Body } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Frame } from '../components/ui/Frame';
import { useReloadResources } from '../hooks/useResource';

/** Replaces a screen that threw while rendering. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  const reloadResources = useReloadResources();
  return (
    <Frame header={<HomeHeader />}>
      <Body>
        <EmptyState
          icon="alert-triangle"
          title="This screen ran into a problem"
          advice="Your lists and your watchlist are safe."
        >
          <Button
            variant="primary"
            label="Try again"
            onPress={() => {
              reloadResources();
              resetErrorBoundary();
            }}
          />
          {navigation.canGoBack() && <Button label="Go back" onPress={() => navigation.goBack()} />}
        </EmptyState>
      </Body>
    </Frame>
  );
}
