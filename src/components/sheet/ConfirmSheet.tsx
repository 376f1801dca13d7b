import type { ReactElement } from 'react';

import { type Action, Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Sheet } from './Sheet';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  message: string;
  confirm: Action;
  danger?: boolean;
  onClose(): void;
}

export function ConfirmSheet({ title, message, confirm, danger, onClose }: Props): ReactElement {
  const footer = (
    <Row wrap>
      <Button grow kind="secondary" label="Cancel" onPress={onClose} />
      <Button
        grow
        testID="confirm"
        kind={danger ? 'danger' : 'primary'}
        label={confirm.label}
        onPress={() => {
          onClose();
          confirm.onPress();
        }}
      />
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text color="softInk">{message}</Text>
    </Sheet>
  );
}
