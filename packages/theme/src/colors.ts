export type ColorScheme = 'light' | 'dark';

const light = {
  page: '#FDFBF9',
  card: '#FFFFFF',
  tint: '#EAF2EA',
  tintEdge: '#B8CFC4',
  /** The track of a segmented control, and whatever has no status. */
  neutralFill: '#EEF0EE',
  action: '#44725F',
  emergency: '#C53030',
  /** Text on `action`, `caution` or `emergency`. */
  onAction: '#FFFFFF',
  text: '#2C3531',
  quiet: '#5A6C66',
  hairline: '#E3E8E4',
  outline: '#7F918A',
  /** Taken. */
  good: '#046C4E',
  goodFill: '#DDF1E5',
  /** Deferred, or a mild reaction. */
  caution: '#92400E',
  cautionFill: '#FEF3C7',
  /** A moderate reaction. */
  warning: '#9A3412',
  warningFill: '#FFEDD5',
  /** Missed, a severe reaction, or deleting. */
  danger: '#991B1B',
  dangerFill: '#FEE2E2',
  /** The clinic's notes, its visits and doses given there. */
  clinic: '#1F5F8B',
  clinicFill: '#E1EFF8',
  /** Dims the page under a sheet or a dialog. */
  scrim: '#0F161380',
  shadow: '#2C353133',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0F1613',
  card: '#18211D',
  tint: '#1A2E28',
  tintEdge: '#3C5F52',
  neutralFill: '#222C28',
  action: '#7BAF9A',
  emergency: '#F87171',
  onAction: '#0F1613',
  text: '#F4F7F5',
  quiet: '#A8B5AF',
  hairline: '#2C3A35',
  outline: '#6B7C75',
  good: '#6EE7B7',
  goodFill: '#12402F',
  caution: '#FDE68A',
  cautionFill: '#3D2E08',
  warning: '#FDBA74',
  warningFill: '#47220A',
  danger: '#FCA5A5',
  dangerFill: '#450A0A',
  clinic: '#A5D2F0',
  clinicFill: '#16344A',
  scrim: '#000000B3',
  shadow: '#00000066',
};

export const COLORS: Record<ColorScheme, Colors> = { light, dark };
