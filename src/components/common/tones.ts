export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'muted';

export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  muted: 'bg-border',
};
