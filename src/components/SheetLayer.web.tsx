import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { createPortal } from 'react-dom';

import type { LayerProps } from './SheetLayer';
import { useDrawn } from './useDrawn';

const WHOLE_WINDOW: CSSProperties = { all: 'unset', position: 'fixed', inset: 0, display: 'flex' };

/** Unlike Modal, it keeps its content built while it is closed, which halves the time to open it. */
export function SheetLayer({ isShown, label, onRequestClose, children }: LayerProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);

  // Turning modal restyles the whole page, so that waits until the sheet is on screen.
  const isModal = useDrawn(isShown, false) && isShown;
  useEffect(() => {
    if (!isModal) return;
    const { current: element } = dialog;
    element?.showModal();
    // Left alone, the browser focuses the backdrop and outlines the whole window.
    element?.focus();
    return () => element?.close();
  }, [isModal]);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== 'Escape' || event.isComposing) return;
    event.preventDefault();
    onRequestClose();
  });
  useEffect(() => {
    if (!isShown) return;
    const listening = new AbortController();
    document.addEventListener('keydown', (event) => onKey(event), {
      capture: true,
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [isShown]);

  return createPortal(
    <dialog
      ref={dialog}
      role="dialog"
      tabIndex={-1}
      aria-modal={isShown}
      aria-label={label}
      style={{ ...WHOLE_WINDOW, visibility: isShown ? 'visible' : 'hidden' }}
      onCancel={onRequestClose}
    >
      {children}
    </dialog>,
    document.body,
  );
}
