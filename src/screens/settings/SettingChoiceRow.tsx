import { ListRow } from '../../components/base/ListRow';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import type { IconName } from '../../components/base/icons';
import type { Settings, Units } from '../../domain/settings';
import { useAppState, useStore } from '../../state/StoreContext';
import { updateSettings } from '../../state/settingsActions';

type SettingChoiceRowProps<Name extends keyof Units | 'washMode'> = {
  icon: IconName;
  title: string;
  name: Name;
  values: readonly Settings[Name][];
  getLabel: (value: Settings[Name]) => string;
};

export function SettingChoiceRow<Name extends keyof Units | 'washMode'>(props: SettingChoiceRowProps<Name>) {
  const { icon, title, name, values, getLabel } = props;
  const store = useStore();
  const { settings } = useAppState();
  return (
    <ListRow icon={icon} title={title}>
      <SegmentedControl
        label={title}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        value={settings[name]}
        onChange={(value) => void updateSettings(store, { [name]: value })}
      />
    </ListRow>
  );
}
