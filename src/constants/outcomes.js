export const OUTCOME_LABELS = {
  rosc: 'ROSC',
  terminated: 'Terminated',
  transferred: 'Transferred',
  other: 'Other',
};

export const OUTCOMES = Object.keys(OUTCOME_LABELS);
