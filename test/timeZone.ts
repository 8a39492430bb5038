import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env. Only the original changes the zone that Date uses.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const defaultTimeZone = environment.TZ;

/** Moves the simulated phone to an IANA zone until the test ends. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

afterEach(() => {
  environment.TZ = defaultTimeZone;
});
