/** unavailable: the phone has no passcode, and so no biometrics either. */
export type AuthenticationOutcome = 'verified' | 'unverified' | 'unavailable';

export interface DeviceAuthentication {
  /** Asks for biometrics or the phone's passcode. Cancelling resolves to "unverified". */
  verifyOwner(promptMessage: string): Promise<AuthenticationOutcome>;
}
