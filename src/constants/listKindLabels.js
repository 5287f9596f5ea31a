export const LIST_KIND_LABELS = {
  rhythm: 'Rhythms',
  medication: 'Medications',
  intervention: 'Interventions',
};
