import type { ReactElement } from 'react';

import { type FailureKind, FAILURES } from '@/domain/model/failure';
import { nextReset } from '@/domain/model/searchDay';
import { useMoves } from '@/navigation/hooks';
import { useNow } from '@/store/hooks';
import { clockTime } from '@/utils/format';

import { type Action, Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';

interface Props {
  kind: FailureKind;
  retry?: Action;
}

function useExplanation({ kind, retry }: Props): { message: string; detail?: string; actions: Action[] } {
  const moves = useMoves();
  const now = useNow();
  const { message, remedy } = FAILURES[kind];
  const toSettings = {
    label: kind === 'notInSample' ? 'Add a key' : 'Open Settings',
    onPress: () => moves.toTab('Settings'),
  };
  return {
    message,
    detail:
      remedy === 'waitForReset' ? `The limit resets at ${clockTime(nextReset(now))} your time.` : undefined,
    actions: [
      ...(remedy === 'settings' ? [toSettings] : []),
      ...(retry && kind !== 'notInSample' ? [retry] : []),
    ],
  };
}

/** For a failure beside something that is still worth showing. */
export function FailureNotice(props: Props): ReactElement {
  return <Notice problem={props.kind !== 'stopped'} {...useExplanation(props)} />;
}

/** For a failure in place of a result. */
export function FailureMessage(props: Props): ReactElement {
  const { message, detail, actions } = useExplanation(props);
  return (
    <StateMessage
      problem
      icon={props.kind === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={message}
      body={detail}
    >
      {actions.map((action, index) => (
        <Button key={action.label} {...action} kind={index === 0 ? 'primary' : 'secondary'} />
      ))}
    </StateMessage>
  );
}
