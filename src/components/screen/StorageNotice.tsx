import type { ReactElement } from 'react';

import type { StorageTrouble } from '@/services/storage/rowStore';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { troubleDismissed } from '@/store/slices/session';

import { Pinned } from '../ui/layout';
import { Notice } from '../ui/Notice';

const MESSAGES: [StorageTrouble, string][] = [
  [
    'unsaved',
    'Your latest changes could not be saved: storage is full or failing. They are kept until the app closes. Delete old History or free some space.',
  ],
  [
    'locked',
    'Some saved data could not be read, or is from a newer version of the app. It is left as it is, so changes to it cannot be saved.',
  ],
  ['damaged', 'A saved item is damaged and could not be opened. Everything else is safe.'],
];

export function StorageNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { rows } = useServices();
  const troubles = useAppSelector((state) => state.session.troubles);
  const [trouble, message = ''] = MESSAGES.find(([kind]) => troubles[kind] === 'shown') ?? [];
  if (!trouble) return null;
  const retry = { label: 'Save again', onPress: () => void rows.retryUnsaved() };
  const dismiss = { label: 'Dismiss', onPress: () => dispatch(troubleDismissed(trouble)) };
  return (
    <Pinned>
      <Notice problem message={message} actions={trouble === 'unsaved' ? [retry, dismiss] : [dismiss]} />
    </Pinned>
  );
}
