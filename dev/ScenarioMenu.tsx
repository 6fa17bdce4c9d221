import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LIVE_SCENARIO, SAMPLE_SCENARIO } from './launchScenario';
import { SCENARIOS } from './scenarios';
import { describeSteps } from './scenarios/scenario';

const BAR_COLOR = '#FFE27A';
const TEXT_COLOR = '#0F1F2E';

function MenuItem({ title, detail, onPress }: { title: string; detail?: string; onPress: () => void }) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.item, pressed && styles.pressed]}>
      <Text style={styles.title}>{title}</Text>
      {detail ? <Text style={styles.detail}>{detail}</Text> : null}
    </Pressable>
  );
}

type ScenarioMenuProps = { currentName: string; onSelect: (name: string) => void; onReset: () => void };

/** A bar that says whether the weather is real, and opens the list of scenarios. */
export function ScenarioMenu({ currentName, onSelect, onReset }: ScenarioMenuProps) {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  const status = currentName === LIVE_SCENARIO ? 'Live weather' : 'Sample weather, not a real forecast';

  function runAndClose(action: () => void) {
    closeMenu();
    action();
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Pressable role="button" hitSlop={10} onPress={() => setIsOpen(true)} style={styles.barButton}>
        <Text style={styles.barText}>{status} · Scenarios ▾</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closeMenu}>
        <ScrollView
          style={styles.list}
          contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <MenuItem title="Close" detail={`Current scenario: ${currentName}`} onPress={closeMenu} />
          <MenuItem
            title={SAMPLE_SCENARIO}
            detail="Invented weather for today"
            onPress={() => runAndClose(() => onSelect(SAMPLE_SCENARIO))}
          />
          <MenuItem title="Reset the sample" detail="Back to first run" onPress={() => runAndClose(onReset)} />
          <MenuItem
            title={LIVE_SCENARIO}
            detail="Real forecasts, set up in .env"
            onPress={() => runAndClose(() => onSelect(LIVE_SCENARIO))}
          />
          {[...SCENARIOS].map(([name, scenario]) => (
            <MenuItem
              key={name}
              title={name}
              detail={describeSteps(scenario)}
              onPress={() => runAndClose(() => onSelect(name))}
            />
          ))}
        </ScrollView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: BAR_COLOR },
  barButton: { paddingVertical: 5, alignItems: 'center' },
  barText: { color: TEXT_COLOR, fontSize: 12, fontWeight: '600' },
  list: { backgroundColor: '#FFFFFF' },
  item: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: '#E2E8F0',
  },
  pressed: { backgroundColor: BAR_COLOR },
  title: { color: TEXT_COLOR, fontSize: 16, fontWeight: '600' },
  detail: { color: '#526377', fontSize: 13 },
});
