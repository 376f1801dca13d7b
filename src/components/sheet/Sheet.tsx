import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GAP, GUTTER, PINNED_TEXT, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { IconButton } from '../ui/Button';
import { Column, Page, Pinned, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Layer, LayerModal } from './Layer';
import { TapShield, useShieldAfterClosing } from './TapShield';
import { useSheetSlide } from './useSheetSlide';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays in reach while the rest scrolls. */
  footer?: ReactNode;
  bodyRef?: Ref<ScrollView>;
  onClose(): void;
  children?: ReactNode;
}

function Panel({
  title,
  subtitle,
  leading,
  trailing,
  footer,
  bodyRef,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset, handleProps] = useSheetSlide(onClose);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Layer toastLift={(footer ? footerHeight : 0) + GAP}>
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
        {children && (
          <Page ref={bodyRef} style={styles.body}>
            {children}
          </Page>
        )}
        {footer && (
          <Pinned
            gap={2}
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Pinned>
        )}
      </Animated.View>
    </Layer>
  );
}

export function Sheet(props: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const shieldProps = useShieldAfterClosing();

  // A share or a link can bring another screen to the front, and the sheet must not cover it.
  if (!isInFront) return null;
  return (
    <LayerModal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <KeyboardAvoidingView {...shieldProps} behavior="padding" style={styles.shade}>
        <View style={[styles.front, { paddingTop: insets.top + 16 }]}>
          <Panel {...props} />
          <TapShield />
        </View>
        {/* It lies behind but comes last, since a modal gives the focus to its first control. */}
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={props.onClose} />
      </KeyboardAvoidingView>
    </LayerModal>
  );
}

const useStyles = themedStyles((colors) => ({
  shade: { flex: 1, backgroundColor: colors.shade },
  front: { flex: 1, zIndex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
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
