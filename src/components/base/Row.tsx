import { View, type ViewProps, type ViewStyle } from 'react-native';

type RowProps = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves children to a new line when they do not fit, as with large text. */
  wrap?: boolean;
};

export function Row({ gap = 8, align = 'center', justify, wrap = false, style, ...viewProps }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: gap,
    rowGap: 4,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

/**
 * For the child of a wrapping row that fills the line and needs at least `minimumWidth`. It must not shrink: Yoga ignores
 * the `flexBasis` of a row's only child that both grows and shrinks, and its siblings then never wrap.
 */
export function getWrappingStyle(minimumWidth: number) {
  return { flexGrow: 1, flexShrink: 0, flexBasis: minimumWidth };
}
