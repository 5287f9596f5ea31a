export const SETTING_RANGES = {
  metronomeBpm: { min: 100, max: 120, step: 1 },
  cprIntervalSec: { min: 60, max: 300, step: 15 },
  epiIntervalSec: { min: 180, max: 300, step: 15 },
};

export const METRONOME_SOUNDS = ['click', 'beep'];

export const DEFAULT_SETTINGS = {
  metronomeBpm: 110,
  metronomeSound: 'click',
  cprIntervalSec: 120,
  epiIntervalSec: 240,
  vibrate: true,
  clock24h: true,
  restartCycleOnRhythmOrShock: false,
  shockEnergies: [],
  epiDoseText: '',
  appearance: 'system',
  textScale: 1,
  isAlertPromptDismissed: false,
};

/** Returns the energy configured for the shock after `shockCount` others, or null. */
export const getConfiguredJoules = ({ shockEnergies }, shockCount) =>
  shockEnergies[shockCount] ?? shockEnergies.at(-1) ?? null;

/** Returns the change that moves the setting `name` one step in `direction`, 1 or -1. */
export const stepSetting = (settings, name, direction) => {
  const { min, max, step } = SETTING_RANGES[name];
  const value = settings[name] + direction * step;
  return { [name]: Math.min(max, Math.max(min, value)) };
};
