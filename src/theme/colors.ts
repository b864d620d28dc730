export type Accent = 'green' | 'orange' | 'blue' | 'violet' | 'amber' | 'red';

type AccentColors = {
  /** For fills and strokes. */
  solid: string;
  /** The solid colour at 13% opacity. */
  tint: string;
  /** At least 4.5:1 against the background, the surface and the tint. */
  text: string;
  /** For an icon on the solid colour. */
  onSolid: string;
};

export type ThemeColors = Record<Accent, AccentColors> & {
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  invertedBackground: string;
  invertedText: string;
  scrim: string;
};

function createAccent(solid: string, text: string, onSolid = '#FFFFFF'): AccentColors {
  return { solid, tint: `${solid}21`, text, onSolid };
}

export const darkColors: ThemeColors = {
  background: '#000000',
  surface: '#1A1A1A',
  border: '#2A2A2A',
  text: '#FFFFFF',
  secondaryText: '#BBBBBB',
  invertedBackground: '#FFFFFF',
  invertedText: '#000000',
  scrim: '#000000CC',
  green: createAccent('#2FA35C', '#3DBB6E'),
  orange: createAccent('#F57C00', '#F57C00'),
  blue: createAccent('#2E86F0', '#4D9BF7'),
  violet: createAccent('#7C4DFF', '#A585FF'),
  amber: createAccent('#F9A825', '#F9A825', '#000000'),
  red: createAccent('#EF4444', '#F76C6C'),
};

export const lightColors: ThemeColors = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  border: '#E0E0E0',
  text: '#000000',
  secondaryText: '#555555',
  invertedBackground: '#000000',
  invertedText: '#FFFFFF',
  scrim: '#00000099',
  green: createAccent('#2FA35C', '#1B733D'),
  orange: createAccent('#F57C00', '#A34E00'),
  blue: createAccent('#2E86F0', '#1260C2'),
  violet: createAccent('#7C4DFF', '#6232E6'),
  amber: createAccent('#F9A825', '#875800', '#000000'),
  red: createAccent('#EF4444', '#BA1F1F'),
};
