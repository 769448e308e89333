export const WAVEFORM_BAR_COUNT = 44;

/** Reduces evenly spaced levels to WAVEFORM_BAR_COUNT means, scaled so that the highest is 1. */
export function createWaveform(levels: readonly number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  const means = Array.from({length: WAVEFORM_BAR_COUNT}, (_, barIndex) => {
    const barLevels = levels.slice(
      Math.floor(barIndex * levelsPerBar),
      Math.ceil((barIndex + 1) * levelsPerBar),
    );
    return barLevels.reduce((sum, level) => sum + level / barLevels.length, 0);
  });
  const peak = Math.max(...means) || 1;
  return means.map(mean => Math.round((mean / peak) * 100) / 100);
}
