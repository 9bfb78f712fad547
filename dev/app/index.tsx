import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/context/services';
import { createApiClient } from '../../src/utils/apiClient';
import { createOffsetClock, type DevAppSettings } from '../devApi';
import { DevOverlay } from './DevOverlay';
import { createSandboxSubscriptionService } from './sandboxSubscriptionService';
import { withSmsPreview } from './smsPreview';

/** Browser journeys share one build among many servers, so they set the settings in the page. */
const { troylineDevSettings } = globalThis as { troylineDevSettings?: DevAppSettings };
const settings =
  troylineDevSettings ??
  (JSON.parse(String(process.env.EXPO_PUBLIC_DEV_SETTINGS)) as DevAppSettings);

/** The API runs on the machine that serves the app, at whichever address that was reached. */
const apiHost =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

const services: Services = {
  api: withSmsPreview(createApiClient(`http://${apiHost}:${settings.apiPort}`)),
  clock: createOffsetClock(settings.clockOffsetMs),
  createSubscriptionService: createSandboxSubscriptionService,
};

registerRootComponent(() => (
  <App services={services} overlay={<DevOverlay isSampleData={settings.isSampleData} />} />
));
