import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../i18n/FormatterContext';
import { LAYOUT } from '../theme/tokens';
import { Button } from './base/Button';
import { Card } from './base/Card';
import { Screen } from './base/Screen';
import { Hero } from './scene/Hero';

function ErrorScreen({ onReset }: { onReset: () => void }) {
  const { t } = useFormatter();
  const spacer = <View style={{ height: LAYOUT.touchTarget }} />;
  return (
    <Screen
      sky="not_today"
      hero={<Hero headline={t('error.title')} summary={t('error.text')} scene="cloudy" toolbar={spacer} />}
    >
      <Card>
        <Button label={t('error.action')} onPress={onReset} />
      </Card>
    </Screen>
  );
}

/** Replaces `children` after a rendering error, and mounts them anew on request. The error is reported nowhere. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
