export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export const TEXT_SCALE_OPTIONS = [
  { value: 0.9, label: 'Small', icon: 'format-font-size-decrease' },
  { value: 1, label: 'Standard', icon: 'format-font' },
  { value: 1.15, label: 'Large', icon: 'format-font-size-increase' },
  { value: 1.3, label: 'Largest', icon: 'format-size' },
];
