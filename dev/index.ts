import { registerApp } from '@/shell/registerApp';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

const API_PORT = 8000;

// The imports are dynamic because each set of services fails to load on the other's platform.
registerApp(async () => {
  if (Platform.OS === 'web') {
    // In the Fitbit consent pop-up, this passes the result to the main window.
    maybeCompleteAuthSession();
    const { createBrowserServices } = await import('./browser');
    // The end-to-end tests store the address of their own server.
    const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
    return createBrowserServices(apiUrl);
  }
  const { createDeviceServices } = await import('@/services/device');
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices(`http://${hostname}:${API_PORT}`);
});
