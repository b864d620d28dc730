import { Text, type TextProps } from 'react-native';

import { useTranslator } from '@/i18n/TranslatorContext';
import type { LanguageCode } from '@/i18n/languages';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { MAX_FONT_SCALE, TEXT_FONT_FAMILY, VALUE_FONT_FAMILY } from '@/theme/metrics';

const TEXT_VARIANTS = {
  title: { size: 26, weight: '900' },
  heading: { size: 19, weight: '900' },
  strong: { size: 16, weight: '800' },
  button: { size: 16, weight: '800' },
  body: { size: 16, weight: '500' },
  caption: { size: 14, weight: '500' },
  captionStrong: { size: 14, weight: '800' },
  label: { size: 13, weight: '800' },
} as const;

/** Figures are already large, so the system font scale does not apply to them. */
const VALUE_SIZES = { unit: 18, value: 38, liveValue: 112 } as const;

/** Letter spacing breaks joined scripts, and Android capitalises the Turkish i by system locale. */
const LANGUAGES_WITHOUT_CAPITALS: LanguageCode[] = ['ar', 'hi', 'tr'];

type Props = TextProps & {
  variant?: keyof typeof TEXT_VARIANTS | keyof typeof VALUE_SIZES;
  /** Font size in reference dp, if it differs from the variant's. */
  size?: number;
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
};

function isValueVariant(variant: string): variant is keyof typeof VALUE_SIZES {
  return variant in VALUE_SIZES;
}

export function AppText(props: Props) {
  const { variant = 'body', size, color, isSecondary, isCentered, style, ...textProps } = props;
  const { colors, scale } = useTheme();
  const { language } = useTranslator();
  const styles = useStyles();

  const isValue = isValueVariant(variant);
  const fontSize = scale(size ?? (isValue ? VALUE_SIZES[variant] : TEXT_VARIANTS[variant].size));
  const isCapitalized =
    (variant === 'button' || variant === 'label') && !LANGUAGES_WITHOUT_CAPITALS.includes(language);

  return (
    <Text
      maxFontSizeMultiplier={isValue ? 1 : MAX_FONT_SCALE}
      {...textProps}
      style={[
        isValue ? styles.value : [styles.text, { fontWeight: TEXT_VARIANTS[variant].weight }],
        {
          fontSize,
          lineHeight: Math.round(fontSize * (isValue ? 1.05 : 1.25)),
          color: color ?? (isSecondary ? colors.secondaryText : colors.text),
        },
        isCapitalized && styles.capitalized,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook(() => ({
  text: { fontFamily: TEXT_FONT_FAMILY, includeFontPadding: false },
  value: {
    fontFamily: VALUE_FONT_FAMILY,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  capitalized: { textTransform: 'uppercase', letterSpacing: 0.9 },
  centered: { textAlign: 'center' },
}));
