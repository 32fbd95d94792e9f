import type { OpeningState } from '@shoreline/shared';
import type { ColorName } from './themes';

export interface ColorPair {
  foreground: ColorName;
  /** Transparent when absent. */
  background?: ColorName;
}

export const TONES = {
  neutral: { foreground: 'text', background: 'fill' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  accent: { foreground: 'onAccent', background: 'accent' },
  solid: { foreground: 'onPrimary', background: 'primary' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

export const TONE_BY_OPENING_STATE: Record<OpeningState, Tone> = {
  open: 'success',
  closed: 'danger',
  unknown: 'neutral',
};
