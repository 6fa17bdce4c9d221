import { StyleSheet, View } from 'react-native';
import { PressableRow } from '../../components/base/ListRow';
import type { IconName } from '../../components/base/icons';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';

type TimeRowProps = {
  icon: IconName;
  title: string;
  /** Names the time for a screen reader. */
  label: string;
  value: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onChange: (value: string) => void;
};

/** A row that opens the phone's time picker. */
export function TimeRow({ icon, title, label, value, isOpen, onOpenChange, onChange }: TimeRowProps) {
  const { TimePicker } = useStore().services;
  const { uses24HourClock } = useAppState().locale;
  const { t, formatClockTime } = useFormatter();
  const time = formatClockTime(value);
  return (
    <View>
      <PressableRow
        icon={icon}
        title={title}
        value={time}
        label={t('common.labelled', { label, value: time })}
        trailingIcon={isOpen ? 'ChevronDown' : 'ChevronRight'}
        isExpanded={isOpen}
        onPress={() => onOpenChange(!isOpen)}
      />
      {isOpen && (
        <View style={styles.picker}>
          <TimePicker
            value={value}
            accessibilityLabel={label}
            uses24HourClock={uses24HourClock}
            onChange={onChange}
            onClose={() => onOpenChange(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { paddingBottom: 10 } });
