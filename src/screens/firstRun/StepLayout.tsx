import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/base/Button';
import { Row } from '../../components/base/Row';
import { Screen } from '../../components/base/Screen';
import { Hero } from '../../components/scene/Hero';
import type { SceneName } from '../../components/scene/Scene';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { StorageNotice } from '../common/StorageNotice';

const STEP_NAMES = ['limits', 'mode', 'location'] as const;

type StepLayoutProps = {
  step: (typeof STEP_NAMES)[number];
  scene: SceneName;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
};

export function StepLayout({ step, scene, action, children }: StepLayoutProps) {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const backgroundColor = usePalette().text;
  const stepIndex = STEP_NAMES.indexOf(step);
  const progressLabel = t('firstRun.progress', { step: stepIndex + 1, stepCount: STEP_NAMES.length });
  const progress = (
    <View style={styles.toolbar}>
      <Row accessible role="progressbar" aria-label={progressLabel} gap={6} style={styles.progress}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={[styles.progressBar, { backgroundColor, opacity: index <= stepIndex ? 1 : 0.18 }]} />
        ))}
      </Row>
      {stepIndex > 0 && (
        <View style={styles.back}>
          <IconButton isPlain icon="ChevronLeft" label={t('common.back')} onPress={navigation.goBack} />
        </View>
      )}
    </View>
  );
  const footer = action && (
    <View style={styles.footer}>
      <Button {...action} />
    </View>
  );
  const hero = (
    <Hero
      headline={t(`firstRun.${step}.title`)}
      summary={t(`firstRun.${step}.subtitle`)}
      scene={scene}
      toolbar={progress}
    />
  );
  return (
    <Screen sky="good" hero={hero} footer={footer}>
      <StorageNotice />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: LAYOUT.textMargin, paddingTop: 14 },
  toolbar: { height: 62 },
  back: { paddingLeft: 6 },
  progressBar: { flex: 1, height: 4, borderRadius: 2 },
  footer: { paddingHorizontal: LAYOUT.screenMargin, paddingTop: 8, paddingBottom: 12 },
});
