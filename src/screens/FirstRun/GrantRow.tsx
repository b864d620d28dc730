import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/theme/ThemeProvider';
import type { Accent } from '@/theme/colors';

type Props = {
  title: string;
  subtitle: string;
  icon: IconName;
  accent: Accent;
  testID: string;
  isGranted: boolean;
  onRequest(): void;
};

/** Something that the user grants in a system prompt. Only Android's settings can revoke it. */
export function GrantRow({ isGranted, onRequest, ...rowProps }: Props) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isGranted}
      onPress={() => !isGranted && onRequest()}
    >
      <Icon
        name={isGranted ? 'check-circle' : 'circle-outline'}
        size={28}
        color={isGranted ? colors.green.text : colors.secondaryText}
      />
    </ListRow>
  );
}
