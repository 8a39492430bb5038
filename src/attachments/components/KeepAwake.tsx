import { useKeepAwake } from 'expo-keep-awake';

/** Stops the screen from locking while it is rendered. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
