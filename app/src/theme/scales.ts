import {theme} from './theme';

export type TextVariant = 'detail' | 'body' | 'title' | 'heading' | 'display';

export interface Scale {
  font: Record<TextVariant, number>;
  /** The least height of anything that can be tapped. */
  target: number;
  icon: number;
  avatar: number;
  radius: number;
  /** Between the parts of a form or card. */
  gap: number;
  /** Inside a card or row. */
  padding: number;
}

export const STAFF_SCALE: Scale = {
  font: {detail: 14, body: 16, title: 20, heading: 24, display: 32},
  target: 48,
  icon: 24,
  avatar: 48,
  radius: theme.radius.small,
  gap: theme.space(4),
  padding: theme.space(4),
};

export const KIOSK_SCALE: Scale = {
  font: {detail: 20, body: 22, title: 28, heading: 36, display: 48},
  target: 64,
  icon: 28,
  avatar: 64,
  radius: theme.radius.large,
  gap: theme.space(5),
  padding: theme.space(6),
};

/** A phone used as a kiosk. */
export const SMALL_KIOSK_SCALE: Scale = {
  ...KIOSK_SCALE,
  font: {detail: 20, body: 20, title: 24, heading: 32, display: 36},
  target: 56,
  icon: 24,
  avatar: 52,
  gap: theme.space(4),
  padding: theme.space(4),
};
