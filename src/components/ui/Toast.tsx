import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, TARGET } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { type Action, TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Message {
  text: string;
  problem?: boolean;
  action?: Action;
}

/** Clears the tab bar and the Copy and Share buttons above it. */
const LIFT = 132;

const ToastContext = createContext<(message: Message) => void>(() => undefined);

export function useToast(): (message: Message) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), message.action || message.problem ? 7000 : 2500);
    return () => clearTimeout(timer);
  }, [message]);

  const action = message?.action;
  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <View
          role="status"
          style={[styles.toast, { bottom: insets.bottom + LIFT, pointerEvents: action ? 'auto' : 'none' }]}
        >
          <Icon
            name={message.problem ? 'alert-circle-outline' : 'checkmark-circle-outline'}
            color={message.problem ? 'bad' : 'good'}
          />
          <Text style={styles.text}>{message.text}</Text>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                setMessage(null);
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER * 1.5,
    right: GUTTER * 1.5,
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
  text: { flex: 1, paddingVertical: 8 },
}));
