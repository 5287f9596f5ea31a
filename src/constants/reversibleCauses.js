export const REVERSIBLE_CAUSES = [
  'Hypovolemia',
  'Hypoxia',
  'Hydrogen ion (acidosis)',
  'Hypo- or hyperkalemia',
  'Hypothermia',
  'Tension pneumothorax',
  'Tamponade, cardiac',
  'Toxins',
  'Thrombosis, pulmonary',
  'Thrombosis, coronary',
];

/** The `detail` values of a `reversible_cause` event. */
export const CAUSE_STATUSES = ['Suspected', 'Ruled out'];
