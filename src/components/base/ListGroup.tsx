import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { Card, SectionTitle } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const divider = <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
  return (
    <View>
      {title !== undefined && (
        <View style={styles.title}>
          <SectionTitle title={title} />
        </View>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && divider}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: LAYOUT.cardPaddingHorizontal, paddingTop: 4, paddingBottom: 6 },
  card: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
