import { systemClock } from '@troyline/domain/clock';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import type { Services } from './src/context/services';
import { createApiClient } from './src/utils/apiClient';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string' || !/^https?:\/\/./.test(apiUrl)) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL when the app is built");
}

const services: Services = {
  api: createApiClient(apiUrl),
  clock: systemClock,
  createSubscriptionService: null,
};

registerRootComponent(() => createElement(App, { services }));
