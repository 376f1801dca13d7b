import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { firstMessage, type InputRule } from '@/domain/input/inputs';
import { useAppNavigation, useToolParams } from '@/navigation/hooks';
import { useServices } from '@/store/hooks';

export interface ToolField {
  value: string;
  error?: string;
  onChangeText(text: string): void;
  /** Runs with the field's text, or puts other text in the field and runs with that. */
  submit(text?: string): void;
}

/** A tool's main field. A link fills it; only a hand-off or a share from inside the app also runs it. */
export function useToolField<Value>(rule: InputRule<Value>, onValid: (value: Value) => void): ToolField {
  const navigation = useAppNavigation();
  const { tickets } = useServices();
  const { q = '', ticket } = useToolParams();
  const [typed, setTyped] = useState<{ over: string; value: string; error?: string }>({ over: q, value: q });
  // A new link replaces what was typed over the last one.
  const { value, error } = typed.over === q ? typed : { value: q, error: undefined };

  function submit(text = value): void {
    const parsed = rule.safeParse(text);
    setTyped({ over: q, value: text, error: parsed.error && firstMessage(parsed.error) });
    if (!parsed.success) return;
    Keyboard.dismiss();
    onValid(parsed.data);
  }

  const arrive = useEffectEvent((offered: string) => {
    navigation.setParams({ ticket: undefined });
    if (tickets.redeem(offered)) submit(q);
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- arriving with a ticket is an event, and this is its only signal
    if (ticket) arrive(ticket);
  }, [ticket]);

  return { value, error, onChangeText: (text) => setTyped({ over: q, value: text }), submit };
}
