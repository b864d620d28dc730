import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTranslator } from '@/i18n/TranslatorContext';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';
import { CARD_RADIUS } from '@/theme/metrics';

import { SettingsSubscreen } from './SettingsSubscreen';

export function LanguageScreen() {
  const { settingsStore } = useServices();
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const chosenLanguage = useSetting('language');
  const isLocked = useIsSpeedLocked();

  const options = [
    { language: null, label: t('settings.language.system') },
    ...LANGUAGE_CODES.map((language) => ({ language, label: LANGUAGES[language].nativeName })),
  ];

  return (
    <SettingsSubscreen title={t('settings.language.title')}>
      <ScrollView>
        <View role="radiogroup" aria-label={t('settings.language.title')} style={styles.grid}>
          {options.map(({ language, label }) => {
            const isSelected = language === chosenLanguage;
            const color = isSelected ? colors.invertedText : colors.text;
            return (
              <Touchable
                key={language ?? 'system'}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                disabled={isLocked}
                onPress={() => settingsStore.setState({ language })}
                style={[styles.option, isSelected && styles.selectedOption]}
              >
                <AppText variant="strong" size={17} color={color} style={styles.label}>
                  {label}
                </AppText>
                {isSelected && <Icon name="check-bold" size={22} color={color} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </SettingsSubscreen>
  );
}

const useStyles = createStylesHook(({ colors, scale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: scale(8) },
  option: {
    flexBasis: scale(190),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: scale(6),
    paddingHorizontal: scale(18),
    borderRadius: scale(CARD_RADIUS),
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.invertedBackground },
  label: { flexShrink: 1 },
}));
