import { TextField } from '@/components/TextField';
import { useTranslator } from '@/i18n/TranslatorContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { VALUE_FONT_FAMILY } from '@/theme/metrics';

import { SetupPage } from '../components/SetupPage';

import type { SetupScreenProps } from './screenProps';

export function CodeScreen({ flow, state, header }: SetupScreenProps) {
  const { t } = useTranslator();
  const styles = useStyles();

  return (
    <SetupPage
      header={header}
      title={t('setup.code.title')}
      message={t('setup.code.message', { name: state.peerName })}
      actions={[
        {
          testID: 'submit-code',
          label: t('setup.code.submit'),
          icon: 'link-variant',
          onPress: flow.submitCode,
        },
      ]}
    >
      <TextField
        label={t('setup.code.label')}
        value={state.code}
        onChangeText={flow.setCode}
        onSubmitEditing={flow.submitCode}
        errorMessage={state.codeError ? t(`setup.code.${state.codeError}`) : undefined}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        maxFontSizeMultiplier={1}
        style={styles.input}
      />
    </SetupPage>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  input: {
    minHeight: scale(96),
    fontFamily: VALUE_FONT_FAMILY,
    fontWeight: '700',
    fontSize: scale(56),
    letterSpacing: scale(8),
    textAlign: 'center',
  },
}));
