import type { ReactElement, RefAttributes } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';

import { GAP, GUTTER } from '@/theme/measures';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Column({ gap = GAP, fill, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return <Column {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

/** What stays put above or below a scrolling page. */
export function Pinned({ style, ...rest }: Props): ReactElement {
  return <Column {...rest} style={[styles.pinned, style]} />;
}

export function Page({
  gap = GAP,
  ...rest
}: ScrollViewProps & RefAttributes<ScrollView> & Pick<Props, 'gap'>): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { gap }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  pinned: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  page: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
