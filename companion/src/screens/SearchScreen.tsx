import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useTranslator } from '@/i18n/TranslatorContext';
import { useTheme } from '@/theme/ThemeProvider';
import { createStylesHook } from '@/theme/createStylesHook';

import { SetupPage } from '../components/SetupPage';

import type { SetupScreenProps } from './screenProps';

export function SearchScreen({ flow, state, header }: SetupScreenProps) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const isStalled = state.isSearchSlow && state.headUnitNames.length === 0;

  return (
    <SetupPage
      header={header}
      illustration={{ icon: 'magnify', accent: isStalled ? 'amber' : 'green' }}
      title={t(isStalled ? 'setup.search.slowTitle' : 'setup.search.title')}
      message={t(isStalled ? 'setup.search.slowMessage' : 'setup.search.message')}
    >
      <View style={styles.list}>
        {state.headUnitNames.map((name, index) => (
          <ListRow
            key={name}
            testID={`head-unit-${index}`}
            icon="speedometer"
            accent="green"
            title={name}
            onPress={() => flow.selectHeadUnit(name)}
          >
            <Icon name="chevron-right" color={colors.secondaryText} />
          </ListRow>
        ))}
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.green.text} />
          <AppText variant="strong" isSecondary>
            {t('setup.search.searching')}
          </AppText>
        </View>
      </View>
    </SetupPage>
  );
}

const useStyles = createStylesHook(({ scale }) => ({
  // Room for two rows, so that the first results do not move the text above them.
  list: { minHeight: scale(196), gap: scale(8) },
  status: { minHeight: scale(36), flexDirection: 'row', alignItems: 'center', gap: scale(12) },
}));
