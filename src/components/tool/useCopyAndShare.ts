import { copyText } from '@/services/device/clipboard';
import { sharing } from '@/services/device/sharing';

import { useToast } from '../ui/Toast';

const SAMPLE_LINE = 'Sample data from Video SEO Toolkit: invented, not from YouTube.';

interface CopyAndShare {
  copy(text: string): void;
  share(text: string): void;
}

/** Copied text stays ready to paste, so for sample data only its toast says so; shared text says so itself. */
export function useCopyAndShare(sample = false): CopyAndShare {
  const toast = useToast();

  async function copy(text: string, success: string): Promise<void> {
    const copied = await copyText(text);
    toast(
      copied ? { text: success } : { text: 'Could not copy: the clipboard is not available', problem: true },
    );
  }

  async function share(text: string): Promise<void> {
    const sent = await sharing.send(text).catch(() => false);
    if (!sent) await copy(text, 'Sharing is not available here, so it was copied');
  }

  return {
    copy: (text) => void copy(text, sample ? 'Copied (sample data)' : 'Copied'),
    share: (text) => void share(sample ? `${text}\n\n${SAMPLE_LINE}` : text),
  };
}
