export const LEVEL_INTERVAL_SEC = 0.2;
export const WAVEFORM_BAR_COUNT = 32;

const QUIETEST_DB = -55;
const MIN_SCALED_LEVEL = 10;

/** Converts dBFS to a percentage that spans the range of speech. */
export function toLevel(levelDb: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - levelDb / QUIETEST_DB)));
}

/**
 * Summarises part of a take as bars. levels has one entry for each LEVEL_INTERVAL_SEC, with holes
 * where the app was in the background. Returns null if the part has no levels.
 */
export function buildWaveform(
  levels: (number | undefined)[],
  startSec: number,
  durationSec: number,
): number[] | null {
  const getLevels = (fromSec: number, toSec: number) =>
    levels
      .slice(Math.floor(fromSec / LEVEL_INTERVAL_SEC), Math.ceil(toSec / LEVEL_INTERVAL_SEC))
      .filter((level) => level !== undefined);
  const partLevels = getLevels(startSec, startSec + durationSec);
  if (partLevels.length === 0) return null;

  const barDurationSec = durationSec / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const barStartSec = startSec + index * barDurationSec;
    const barLevels = getLevels(barStartSec, barStartSec + barDurationSec);
    return computeMean(barLevels.length > 0 ? barLevels : partLevels);
  });
}

/** Stretches a stored waveform to the full height. Without one, every bar is low. */
export function scaleWaveform(waveform: number[] | null | undefined): number[] {
  const levels = waveform?.length ? waveform : Array<number>(WAVEFORM_BAR_COUNT).fill(0);
  const minimum = Math.min(...levels);
  const range = Math.max(Math.max(...levels) - minimum, 1);
  return levels.map(
    (level) => MIN_SCALED_LEVEL + ((100 - MIN_SCALED_LEVEL) * (level - minimum)) / range,
  );
}

function computeMean(values: number[]): number {
  return Math.round(values.reduce((sum, value) => sum + value) / values.length);
}
