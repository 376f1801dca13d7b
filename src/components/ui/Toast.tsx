import { randomUUID } from 'expo-crypto';
import { createContext, type ReactElement, type ReactNode, use, useCallback, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GUTTER, RADIUS, TARGET } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { type Action, TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Message {
  text: string;
  problem?: boolean;
  action?: Action;
}

interface Toast extends Message {
  id: string;
  dismiss(): void;
}

const GLANCE_MS = 2500;
const READ_AND_ACT_MS = 7000;
/** Earlier ones come back into view as these are answered. */
const MOST_SHOWN = 3;

const ShowContext = createContext<(message: Message) => void>(() => undefined);
const ToastsContext = createContext<readonly Toast[]>([]);

export function useToast(): (message: Message) => void {
  return use(ShowContext);
}

/** Holds the toasts apart from where they are drawn, so that they outlast a sheet. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const show = useCallback((message: Message) => {
    const id = randomUUID();
    const dismiss = (): void => setToasts((shown) => shown.filter((toast) => toast.id !== id));
    AccessibilityInfo.announceForAccessibility(message.text);
    // It replaces only those that offer nothing, so that no Undo is lost to it.
    setToasts((shown) => [...shown.filter(({ action }) => action), { ...message, id, dismiss }]);
    setTimeout(dismiss, message.action || message.problem ? READ_AND_ACT_MS : GLANCE_MS);
  }, []);

  return (
    <ShowContext value={show}>
      <ToastsContext value={toasts}>{children}</ToastsContext>
    </ShowContext>
  );
}

function ToastCard({ text, problem, action, dismiss }: Toast): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.toast, !action && styles.untouchable]}>
      <Icon
        name={problem ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        color={problem ? 'bad' : 'good'}
      />
      <Text style={styles.text}>{text}</Text>
      {action && (
        <TextButton
          {...action}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Draws the toasts, `lift` above the foot of the screen. */
export function Toasts({ lift }: { lift: number }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = use(ToastsContext).slice(-MOST_SHOWN);
  return (
    <View style={[styles.stack, { bottom: insets.bottom + lift }]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: GUTTER * 1.5,
    gap: 6,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.card,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.25)',
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: 8 },
}));
