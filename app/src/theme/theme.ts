const SPACING_UNIT = 4;

/** The values of LOOK.md. */
export const theme = {
  colors: {
    brand: '#C2500A',
    brandDeep: '#8F3900',
    brandBright: '#F88F1F',
    brandTint: '#FFF1E4',
    action: '#0A7D40',
    actionTint: '#E3F5EA',
    warning: '#7A4B00',
    warningTint: '#FFF3D6',
    danger: '#B3261E',
    dangerTint: '#FDECEA',
    text: '#1F2328',
    muted: '#59616B',
    ground: '#F5F5F4',
    card: '#FFFFFF',
    line: '#E1E1DE',
    /** The edge of a control, which needs more contrast than a line. */
    outline: '#878D94',
    neutralTint: '#EBEBE9',
    white: '#FFFFFF',
    black: '#000000',
    /** White text over it has a contrast of 4.5 even on a white picture. */
    veil: 'rgba(0, 0, 0, 0.56)',
    clear: 'transparent',
  },
  space: (units: number): number => units * SPACING_UNIT,
  radius: {small: 4, large: 8, round: 999},
  /** From this width the drawer stays open and pages have wide margins. */
  wideFrom: 768,
} as const;

export type Color = keyof typeof theme.colors;

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

/** For each tone, an ink that reads on its tint. */
export const TONES: Record<Tone, {ink: Color; tint: Color}> = {
  neutral: {ink: 'muted', tint: 'neutralTint'},
  brand: {ink: 'brandDeep', tint: 'brandTint'},
  success: {ink: 'action', tint: 'actionTint'},
  warning: {ink: 'warning', tint: 'warningTint'},
  danger: {ink: 'danger', tint: 'dangerTint'},
};
