import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';

import { PillButton, type PillButtonProps } from './PillButton';

/** Put the main action last. */
type Props = { actions: PillButtonProps[] };

/** Pill buttons side by side; they wrap onto further rows when they do not fit. */
export function ButtonRow({ actions }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <PillButton key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ scale, isPortrait }) => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: scale(12),
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: scale(150),
    maxWidth: isPortrait ? undefined : scale(340),
  },
}));
