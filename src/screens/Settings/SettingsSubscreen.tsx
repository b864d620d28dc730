import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SpeedLockBanner } from '@/components/SpeedLockBanner';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { createStylesHook } from '@/theme/createStylesHook';

type Props = { title: string; children: ReactNode };

/** The frame of a screen that opens from Settings. Its children disable their own inputs. */
export function SettingsSubscreen({ title, children }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const isLocked = useIsSpeedLocked();

  return (
    <Screen style={styles.screen}>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      {isLocked && <SpeedLockBanner />}
      {children}
    </Screen>
  );
}

const useStyles = createStylesHook(({ scale }) => ({ screen: { gap: scale(12) } }));
