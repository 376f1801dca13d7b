import type { ReactElement } from 'react';

import { type Action, Button } from './Button';
import { Row } from './layout';
import { Sheet } from './Sheet';
import { Type } from './Type';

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
      <Type color="softInk">{message}</Type>
    </Sheet>
  );
}
