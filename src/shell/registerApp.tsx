import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Suspense, use } from 'react';

import { configureApiClient } from '@/api/client';
import { monitorConnectivity } from '@/api/connectivity';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

import { routeContext } from './routeContext';

/** Starts the app with the services that an entry point provides. */
export function registerApp(createServices: () => Promise<Services>): void {
  void SplashScreen.preventAutoHideAsync();
  monitorConnectivity();
  const pendingServices = createServices().then((services) => {
    configureApiClient(services.apiUrl);
    return services;
  });

  function Routes() {
    return (
      <ServicesContext value={use(pendingServices)}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  registerRootComponent(function App() {
    return (
      <Suspense>
        <Routes />
      </Suspense>
    );
  });
}
