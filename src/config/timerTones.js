const NORMAL_TONE = {
  background: 'surface',
  border: 'surface',
  text: 'text',
  label: 'secondaryText',
  accent: 'primary',
  onAccent: 'onPrimary',
  control: 'primaryContainer',
  track: 'divider',
};

/** The colour tokens of a timer card, by alert level and for ROSC. */
export const TIMER_TONES = {
  normal: NORMAL_TONE,
  rosc: {
    ...NORMAL_TONE,
    background: 'primaryContainer',
    border: 'primary',
    text: 'primary',
    label: 'primary',
  },
  warning: {
    background: 'warning',
    border: 'warning',
    text: 'onWarning',
    label: 'onWarning',
    accent: 'onWarning',
    onAccent: 'onAlarm',
    control: 'warningControl',
    track: 'warningControl',
  },
  alarm: {
    background: 'alarm',
    border: 'alarm',
    text: 'onAlarm',
    label: 'onAlarm',
    accent: 'onAlarm',
    onAccent: 'alarm',
    control: 'alarmControl',
    track: 'alarmControl',
  },
};
