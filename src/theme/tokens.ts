export const colors = {
  page: '#f8fafc',
  card: '#ffffff',
  cardBorder: '#dbe7fb',
  softBorder: '#e2e8f0',
  fieldBorder: '#cbd5e1',
  text: '#0f172a',
  secondary: '#475569',
  muted: '#64748b',
  primary: '#1d4ed8',
  tint: '#dbeafe',
  wash: '#eff6ff',
  navy: '#1e3a8a',
  onDark: '#ffffff',
  onDarkMuted: '#bfdbfe',
  onDarkTile: 'rgba(255, 255, 255, 0.12)',
  success: '#166534',
  warning: '#9a3412',
  danger: '#991b1b',
  scrim: 'rgba(15, 23, 42, 0.35)',
  night: '#020617',
  // Accents, never for text.
  teal: '#74c2bd',
  gold: '#f5c13f',
} as const;

export type ColorName = keyof typeof colors;

export interface Swatch {
  fill: string;
  text: string;
}

export const tones = {
  neutral: { fill: '#f1f5f9', border: colors.softBorder, text: colors.secondary },
  primary: { fill: colors.wash, border: '#bfdbfe', text: colors.primary },
  success: { fill: '#dcfce7', border: '#86efac', text: colors.success },
  warning: { fill: '#ffedd5', border: '#fdba74', text: colors.warning },
  danger: { fill: '#fee2e2', border: '#fca5a5', text: colors.danger },
} as const;

export type Tone = keyof typeof tones;

/** From the lowest level to the highest. */
export const levelSwatches: readonly [Swatch, Swatch, Swatch, Swatch, Swatch] = [
  tones.danger,
  tones.warning,
  { fill: '#fef9c3', text: '#854d0e' },
  { fill: colors.tint, text: colors.navy },
  tones.success,
];

export const radius = { small: 8, control: 10, card: 14, dialog: 20, round: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const shadows = {
  floating: '0 8px 20px rgba(11, 27, 66, 0.22)',
  toast: '0 4px 12px rgba(15, 23, 42, 0.14)',
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

export const TABLET_WIDTH = 600;
export const PAGE_MAX_WIDTH = 1180;
