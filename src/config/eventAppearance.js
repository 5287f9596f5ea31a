/** The icon and colour token of each event type. Routine events are not bold. */
export const EVENT_APPEARANCE = {
  cpr_start: { icon: 'play', color: 'secondaryText', isRoutine: true },
  cpr_pause: { icon: 'pause', color: 'secondaryText', isRoutine: true },
  cpr_cycle: { icon: 'autorenew', color: 'secondaryText', isRoutine: true },
  cpr_restart: { icon: 'restart', color: 'secondaryText', isRoutine: true },
  shock: { icon: 'flash', color: 'shock' },
  epi: { icon: 'needle', color: 'medication' },
  medication: { icon: 'pill', color: 'medication' },
  rhythm: { icon: 'pulse', color: 'primary' },
  intervention: { icon: 'medical-bag', color: 'primary' },
  note: { icon: 'note-text-outline', color: 'secondaryText' },
  rosc: { icon: 'heart-pulse', color: 'primary' },
  rearrest: { icon: 'heart-flash', color: 'destructive' },
  reversible_cause: { icon: 'format-list-checks', color: 'primary' },
  outcome: { icon: 'flag-outline', color: 'primary' },
};
