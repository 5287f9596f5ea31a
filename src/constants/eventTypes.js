/** The label that an event gets when its draft has none. */
export const DEFAULT_EVENT_LABELS = {
  cpr_start: 'CPR started',
  cpr_pause: 'CPR paused',
  cpr_cycle: 'CPR cycle',
  cpr_restart: 'CPR cycle restarted',
  shock: 'Shock',
  epi: 'Epinephrine',
  rhythm: 'Rhythm',
  medication: 'Medication',
  intervention: 'Intervention',
  note: 'Note',
  rosc: 'ROSC',
  rearrest: 'Re-arrest',
  reversible_cause: 'Reversible cause',
  outcome: 'Code ended',
};

export const EVENT_TYPES = Object.keys(DEFAULT_EVENT_LABELS);
