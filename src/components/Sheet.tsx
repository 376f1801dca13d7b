import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GUTTER, PINNED_TEXT, RADIUS } from '@/theme/measures';
import { useReducedMotion } from '@/theme/useReducedMotion';
import { themedStyles } from '@/theme/useTheme';

import { IconButton } from './Button';
import { Column, Page, Pinned, Row } from './layout';
import { Type } from './Type';

const RISE = 48;
const DRAG_TO_CLOSE = 90;
/** The second tap of a double tap lands on the sheet or its backdrop, and must neither act nor close it. */
const SHIELD_MS = 300;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays in reach while the rest scrolls. */
  footer?: ReactNode;
  /** About how tall a heavy body is. With it, the sheet opens at once and the body follows as it rises. */
  bodyHeight?: number;
  onClose(): void;
  children?: ReactNode;
}

/** As a Modal, it takes Android's Back and the Escape key before its screen does. */
export function Sheet({
  isOpen = true,
  ...panel
}: Props & {
  /** A sheet that is opened often can wait closed, and then opens sooner. */ isOpen?: boolean;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A share or a link can bring another screen to the front, and the sheet must not cover it.
  const isShown = useIsFocused() && isOpen;
  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + 16 }]}>
        {isShown && <Panel {...panel} />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

function Panel({
  title,
  subtitle,
  leading,
  trailing,
  footer,
  bodyHeight,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(reducedMotion ? 0 : RISE));
  const [hasBody, setHasBody] = useState(bodyHeight === undefined);
  const [isShielded, setShielded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setShielded(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    // After the first frame, so that the tap is answered before the heavy work.
    const frame = requestAnimationFrame(() =>
      setTimeout(() => {
        setHasBody(true);
        settle(offset);
      }),
    );
    return () => cancelAnimationFrame(frame);
  }, [offset]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => (dy > DRAG_TO_CLOSE ? onClose() : settle(offset)),
        onPanResponderTerminate: () => settle(offset),
      }),
    [offset, onClose],
  );

  return (
    <>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Animated.View
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY: offset }] }]}
      >
        <View {...drag.panHandlers}>
          <View style={styles.grabber} />
          <Row gap={0} style={styles.header}>
            {leading}
            <Column fill gap={2} style={!!leading && styles.afterLeading}>
              <Type role="heading" aria-level={2} voice={leading ? 'heading' : 'title'} {...PINNED_TEXT}>
                {title}
              </Type>
              {!!subtitle && <Type voice="note">{subtitle}</Type>}
            </Column>
            {trailing}
            <IconButton icon="close" label="Close" testID="sheet-close" onPress={onClose} />
          </Row>
        </View>
        {children && (
          <Page style={[styles.body, { height: hasBody ? undefined : bodyHeight }]}>
            {hasBody && children}
          </Page>
        )}
        {footer && (
          <Pinned gap={2} style={styles.footer}>
            {footer}
          </Pinned>
        )}
      </Animated.View>
      {isShielded && <View style={StyleSheet.absoluteFill} />}
    </>
  );
}

function settle(offset: Animated.Value): void {
  Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.shade },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  grabber: {
    width: 38,
    height: 4,
    marginTop: 9,
    borderRadius: 2,
    alignSelf: 'center',
    backgroundColor: colors.line,
  },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 8, paddingBottom: 12 },
  afterLeading: { marginLeft: 12 },
  footer: { paddingTop: 8 },
  body: { flexGrow: 0 },
}));
