import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GUTTER, PINNED_TEXT, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { IconButton } from '../ui/Button';
import { Column, Page, Pinned, Row } from '../ui/layout';
import { TapShield, useShieldAfterClosing } from './TapShield';
import { Text } from '../ui/Text';
import { useSheetSlide } from './useSheetSlide';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays in reach while the rest scrolls. */
  footer?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

export function Sheet(props: Props): ReactElement | null {
  const { title, subtitle, leading, trailing, footer, onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const [offset, handleProps] = useSheetSlide(onClose);
  const shieldProps = useShieldAfterClosing();

  // A share or a link can bring another screen to the front, and the sheet must not cover it.
  if (!isInFront) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        {...shieldProps}
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + 16 }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY: offset }] }]}
        >
          <View {...handleProps}>
            <View style={styles.grabber} />
            <Row gap={0} style={styles.header}>
              {leading}
              <Column fill gap={2} style={!!leading && styles.afterLeading}>
                <Text role="heading" aria-level={2} voice={leading ? 'heading' : 'title'} {...PINNED_TEXT}>
                  {title}
                </Text>
                {!!subtitle && <Text voice="note">{subtitle}</Text>}
              </Column>
              {trailing}
              <IconButton icon="close" label="Close" testID="sheet-close" onPress={onClose} />
            </Row>
          </View>
          {children && <Page style={styles.body}>{children}</Page>}
          {footer && (
            <Pinned gap={2} style={styles.footer}>
              {footer}
            </Pinned>
          )}
        </Animated.View>
        <TapShield />
      </KeyboardAvoidingView>
    </Modal>
  );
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
