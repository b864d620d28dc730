import { View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Settings } from '@/store/settingsStore';

type Props<Name extends keyof Settings> = {
  name: Name;
  label: string;
  options: { value: Settings[Name]; label: string }[];
};

export function ChoiceSetting<Name extends keyof Settings>({ name, label, options }: Props<Name>) {
  const { settingsStore } = useServices();

  return (
    <View testID={`setting-${name}`}>
      <SegmentedControl
        label={label}
        options={options}
        value={useSetting(name)}
        disabled={useIsSpeedLocked()}
        onChange={(value) => settingsStore.setState({ [name]: value })}
      />
    </View>
  );
}
