import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useMoves } from '@/navigation/hooks';
import { GAP, GUTTER, PINNED_TEXT } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { StorageNotice } from './StorageNotice';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  /** A tab's first screen: a larger title and no Back button. */
  root?: boolean;
  eyebrow?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, root, eyebrow, action, children }: Props): ReactElement {
  const styles = useStyles();
  const moves = useMoves();
  const isFocused = useIsFocused();
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
        <Row gap={12} style={styles.header}>
          {!root && <IconButton round icon="chevron-back" label="Back" testID="back" onPress={moves.back} />}
          <Column fill gap={0}>
            {!!eyebrow && (
              <Text voice="measure" color="accentText" style={styles.eyebrow}>
                {eyebrow}
              </Text>
            )}
            <Text role="heading" voice={root ? 'display' : 'title'} numberOfLines={2} {...PINNED_TEXT}>
              {title}
            </Text>
          </Column>
          {action}
        </Row>
        {isFocused && <StorageNotice />}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: GAP },
  eyebrow: { letterSpacing: 1.4 },
}));
