import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { Appearance } from './Badge';
import { Card } from './Card';
import { IconTile } from './InfoRow';

type EmptyStateProps = Appearance & { title: string; text: string; children?: ReactNode };

export function EmptyState({ title, text, icon, tone, children }: EmptyStateProps) {
  return (
    <Card>
      <View accessible style={styles.message}>
        <IconTile icon={icon} tone={tone} size={52} />
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="body" color="textMuted" style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', paddingVertical: 14, paddingHorizontal: 8, gap: 4 },
  title: { textAlign: 'center', marginTop: 8 },
  text: { textAlign: 'center' },
});
