import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { GAP, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ featured, style, ...rest }: ViewProps & { featured?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, featured && styles.featured, style]} />;
}

export function CardButton({ style, ...rest }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable {...rest} style={[styles.card, styles.padded, style]} />;
}

interface RowProps extends TouchableProps {
  /** Controls of its own, kept outside the row's button so that screen readers reach them. */
  actions?: ReactElement;
  featured?: boolean;
  /** Holds the row's height even if a sentence in it wraps onto another line. */
  keepsHeight?: boolean;
}

export function CardRow({ actions, featured, keepsHeight, testID, style, ...rest }: RowProps): ReactElement {
  const styles = useStyles();
  const card = useRef<View>(null);
  const [height, setHeight] = useState<number>();
  useLayoutEffect(() => {
    if (!keepsHeight) return;
    card.current?.measure((_x, _y, _width, measured) => setHeight(measured));
    return () => setHeight(undefined);
  }, [keepsHeight]);
  return (
    <View
      ref={card}
      testID={testID}
      style={[
        styles.card,
        styles.row,
        featured && styles.featured,
        keepsHeight && { height, overflow: 'hidden' },
      ]}
    >
      <Touchable
        {...rest}
        style={[styles.padded, styles.row, styles.main, actions && styles.beforeActions, style]}
      />
      {actions}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  padded: { paddingVertical: 12, paddingHorizontal: 13, gap: GAP },
  featured: { borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: 12 },
  beforeActions: { paddingRight: 0 },
}));
