import { useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { ScenarioMenu } from './ScenarioMenu';
import { launchScenario, SAMPLE_SCENARIO, type Launch } from './launchScenario';
import { resetSampleStorage } from './sampleServices';

/** `?scenario=NAME` selects the first scenario, and `?menu=hidden` removes the menu for screenshots. */
export function DevRoot() {
  const [launch, setLaunch] = useState<Launch & { key: number }>();
  const [isMenuShown, setIsMenuShown] = useState(true);

  async function openScenario(name: string) {
    const nextLaunch = await launchScenario(name);
    setLaunch((previous) => ({ ...nextLaunch, key: (previous?.key ?? 0) + 1 }));
  }

  useEffect(() => {
    void Linking.getInitialURL().then((url) => {
      const query = new URLSearchParams(url?.split('?')[1]);
      setIsMenuShown(query.get('menu') !== 'hidden');
      return openScenario(query.get('scenario') ?? SAMPLE_SCENARIO);
    });
  }, []);

  if (!launch) return null;
  return (
    <SafeAreaProvider>
      {isMenuShown && (
        <ScenarioMenu
          currentName={launch.name}
          onSelect={(name) => void openScenario(name)}
          onReset={() => void resetSampleStorage().then(() => openScenario(SAMPLE_SCENARIO))}
        />
      )}
      <View style={styles.app}>
        <App key={launch.key} store={launch.store} initialNavigationState={launch.navigationState} />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
