import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useTheme } from '@/theme/ThemeProvider';

import { useRowIcon } from './useRowIcon';

type Props = { icon?: IconName; title: string; subtitle: string; onPress(): void; testID?: string };

/** A row that opens another screen. */
export function LinkRow(props: Props) {
  const { colors } = useTheme();
  const isLocked = useIsSpeedLocked();
  const icon = useRowIcon(props.icon);

  return (
    <ListRow {...props} icon={icon} disabled={isLocked}>
      <Icon name="chevron-right" color={colors.secondaryText} />
    </ListRow>
  );
}
