export const ABOUT_SECTIONS = [
  {
    icon: 'stethoscope',
    title: 'Intended use',
    paragraphs: [
      'Pulsemark records and times. It gives no clinical advice and does not replace your protocol or your judgement.',
      'Dose presets are shortcuts for entry, not advice. The defaults are adult doses. Your service should review them in Lists before use.',
      'Key times and the CPR fraction (CCF) measure your taps, not the compressions themselves.',
    ],
  },
  {
    icon: 'book-open-outline',
    title: 'Guide',
    paragraphs: [
      'Tap Start code, then tap each thing as it happens. Undo stays on the last event for 10 seconds.',
      'Tap an event to correct or remove it. Earlier adds something you missed. Tap the clock to correct the start.',
      'ROSC stops the alerts and the metronome. Re-arrest brings them back.',
      'End code saves the log. For 30 minutes you can reopen it. If the app closes during a code, open it again and resume.',
    ],
  },
  {
    icon: 'shield-lock-outline',
    title: 'Privacy',
    paragraphs: [
      'Everything stays on this phone. There is no account, no analytics and no network use. Nothing is collected by the developer or shared with anyone, unless you share an export yourself.',
      'Logs are in no backup and do not move to a new phone. Removing the app deletes them, so export what must be kept.',
    ],
  },
];
