export const DEFAULT_LISTS = {
  rhythm: [
    { name: 'VF' },
    { name: 'pVT' },
    { name: 'PEA' },
    { name: 'Asystole' },
    { name: 'Sinus' },
    { name: 'ROSC rhythm' },
  ],
  medication: [
    { name: 'Amiodarone', dosePresets: ['300 mg', '150 mg'] },
    { name: 'Lidocaine', dosePresets: ['100 mg', '50 mg'] },
    { name: 'Atropine', dosePresets: ['1 mg'] },
    { name: 'Sodium bicarbonate', dosePresets: ['50 mEq'] },
    { name: 'Calcium', dosePresets: ['1 g chloride'] },
    { name: 'Magnesium', dosePresets: ['2 g'] },
  ],
  intervention: [
    { name: 'Airway placed' },
    { name: 'IV access' },
    { name: 'IO access' },
    { name: 'Intubation' },
    { name: 'Pulse check' },
  ],
};

/** Each kind is also the type of the event that its items log. */
export const LIST_KINDS = Object.keys(DEFAULT_LISTS);
