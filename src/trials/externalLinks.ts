import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { showToast } from '@/components/overlays/toast';
import { t } from '@/i18n';
import { toDialString } from '@/profile/phoneNumbers';

export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(showLinkFailure);
}

export function dialNumber(phoneNumber: string): void {
  Linking.openURL(`tel:${toDialString(phoneNumber)}`).catch(showLinkFailure);
}

export function composeEmail(address: string): void {
  // Encoding stops an address from adding a subject or recipients of its own.
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  Linking.openURL(`mailto:${recipient}`).catch(showLinkFailure);
}

export function showLinkFailure(): void {
  showToast(t('trials:linkFailed'), 'refusal');
}
