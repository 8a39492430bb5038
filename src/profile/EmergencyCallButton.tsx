import { useTranslation } from 'react-i18next';

import { CallButton } from './CallButton';
import { getDeviceCountry } from './countries';
import { getEmergencyNumber } from './emergencyNumbers';
import { useProfile } from './useProfile';

/** Calls an ambulance in the country of the signed-in account. */
export function EmergencyCallButton() {
  const { t } = useTranslation('help');
  const phoneNumber = getEmergencyNumber(useProfile().data?.country ?? getDeviceCountry());
  return <CallButton tone="red" label={t('call', { phoneNumber })} phoneNumber={phoneNumber} />;
}
