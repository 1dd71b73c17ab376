export const REPORT_TYPE_ICONS = {
  vehicle: { outline: 'car-outline', filled: 'car-sport' },
  housing: { outline: 'home-outline', filled: 'home' },
  free: { outline: 'cube-outline', filled: 'cube' },
} as const;

export const CONDITION_APPEARANCES = {
  good: { tone: 'success', icon: 'checkmark-circle' },
  worn: { tone: 'warning', icon: 'alert-circle' },
  damaged: { tone: 'danger', icon: 'warning' },
} as const;

export const STATUS_APPEARANCES = {
  draft: { tone: 'primary' },
  signed: { tone: 'warning', icon: 'cloud-upload' },
  sending: { tone: 'warning', icon: 'cloud-upload' },
  sent: { tone: 'success', icon: 'checkmark-done' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;
