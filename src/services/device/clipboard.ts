import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Resolves to whether the text was copied. */
export async function copyText(text: string): Promise<boolean> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  return copied;
}
