import type { ComponentType } from 'react';
import { Body } from '../components/ui/Body';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useDeferredModule } from '../hooks/useDeferredModule';
import type * as accountScreens from './accountScreens';
import type { ScreenProps } from './routes';

/** Loads `accountScreens`, then shows the one that the route names. */
export function DeferredScreen<Name extends keyof typeof accountScreens>(props: ScreenProps<Name>) {
  const screens = useDeferredModule('account-screens', () => import('./accountScreens'));
  if (!screens.value) {
    return (
      <Screen title="Troyline">
        <Body>
          <PendingView resource={screens} skeletonHeights={[90, 160]} />
        </Body>
      </Screen>
    );
  }
  const LoadedScreen = screens.value[props.route.name] as ComponentType<ScreenProps<Name>>;
  return <LoadedScreen {...props} />;
}
