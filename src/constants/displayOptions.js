export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export const TEXT_SCALE_OPTIONS = [
  { value: 0.9, label: 'Small', icon: 'format-letter-case', iconSize: 16 },
  { value: 1, label: 'Standard', icon: 'format-letter-case', iconSize: 20 },
  { value: 1.15, label: 'Large', icon: 'format-letter-case', iconSize: 26 },
  { value: 1.3, label: 'Largest', icon: 'format-letter-case', iconSize: 32 },
];
