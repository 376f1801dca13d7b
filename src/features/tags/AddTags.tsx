import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/sheet/Sheet';
import { Button, TextButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useToast } from '@/components/ui/Toast';
import { firstMessage } from '@/domain/input/inputs';
import { counted } from '@/utils/format';

import { ownTagsInput } from './tagChoices';

/** A button and its sheet. What is typed outlasts the sheet until it is added. */
export function AddTags({ onAdd }: { onAdd(tags: string[]): void }): ReactElement {
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  const [typed, setTyped] = useState<{ value: string; error?: string }>({ value: '' });

  function add(): void {
    const { data: tags, error } = ownTagsInput.safeParse(typed.value);
    if (error) return setTyped({ ...typed, error: firstMessage(error) });
    onAdd(tags);
    setTyped({ value: '' });
    setOpen(false);
    toast({ text: `${counted(tags.length, 'tag')} selected` });
  }

  return (
    <>
      <TextButton testID="add-tags" label="Add your own" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title="Add your own tags"
          footer={<Button testID="own-tags-save" label="Add tags" onPress={add} />}
          onClose={() => setOpen(false)}
        >
          <Field
            {...typed}
            autoFocus
            multiline
            hideLabel
            testID="own-tags"
            label="Your tags"
            hint="One tag, or a list with commas or line ends between them."
            onChangeText={(value) => setTyped({ value })}
          />
        </Sheet>
      )}
    </>
  );
}
