import type { Sharing } from './types';

export const sharing: Sharing = {
  async send(text) {
    if (!('share' in navigator)) return false;
    // Closing the sheet rejects too, and is not a failure.
    return navigator.share({ text }).then(
      () => true,
      (error: unknown) => error instanceof DOMException && error.name === 'AbortError',
    );
  },
  receive: () => () => undefined,
};
