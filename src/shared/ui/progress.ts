import type { ViewProps } from 'react-native';

/** Converts progress, a fraction, to a percentage from 0 to 100. */
export function getProgressPercent(progress: number): number {
  return Math.min(Math.max(progress, 0), 1) * 100;
}

export function getProgressAccessibilityProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // The native accessibility value is an integer.
    'aria-valuenow': Math.round(getProgressPercent(progress)),
  };
}
