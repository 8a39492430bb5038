// Mobile networks route this number to the local emergency service in most countries.
const DEFAULT_NUMBER = '112';

/** The number for an ambulance, where it is not DEFAULT_NUMBER. */
const COUNTRIES_BY_NUMBER: Record<string, string[]> = {
  '000': ['AU'],
  '101': ['IL'],
  '103': ['UA'],
  '106': ['PE'],
  '107': ['AR'],
  '111': ['NZ'],
  '113': ['NO'],
  '115': ['IR', 'VN'],
  '119': ['JP', 'KR', 'TW'],
  '120': ['CN'],
  '123': ['CO', 'EG'],
  '131': ['CL'],
  '144': ['AT', 'CH', 'LI'],
  '192': ['BR'],
  '911': ['CA', 'CR', 'DO', 'EC', 'GU', 'JO', 'MX', 'PA', 'PH', 'PR', 'US', 'UY', 'VI'],
  '995': ['SG'],
  '997': ['SA'],
  '998': ['AE'],
  '999': ['BD', 'BH', 'GB', 'GG', 'HK', 'IM', 'JE', 'KE', 'MO', 'MY', 'QA'],
  '1122': ['PK'],
  '1669': ['TH'],
  '1990': ['LK'],
};

/** country is an ISO 3166-1 alpha-2 code. */
export function getEmergencyNumber(country: string | null): string {
  const entry = Object.entries(COUNTRIES_BY_NUMBER).find(([, countries]) =>
    countries.some((code) => code === country),
  );
  return entry?.[0] ?? DEFAULT_NUMBER;
}
