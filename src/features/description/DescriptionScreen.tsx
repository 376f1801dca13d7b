import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/screen/failures';
import { ErrorText } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Page, Pinned } from '@/components/ui/layout';
import { SampleSuggestions } from '@/components/tool/SampleSuggestions';
import { Screen } from '@/components/screen/Screen';
import type { ToolScreenProps } from '@/components/tool/types';
import { useLeaveGuard } from '@/components/screen/useLeaveGuard';
import { useToolRun } from '@/components/tool/useToolRun';
import type { EntryOf } from '@/domain/model/history';
import { useToolParams } from '@/navigation/hooks';
import { useSavedEntry } from '@/store/useSavedEntry';

import { ChapterRows } from './ChapterRows';
import { DescriptionResult } from './DescriptionResult';
import { type DescriptionBrief, DescriptionForm, formOf } from './form';
import { generateDescription } from './generateDescription';

const isSame = (one: object, other: object): boolean => JSON.stringify(one) === JSON.stringify(other);

export function DescriptionScreen({ tool }: ToolScreenProps): ReactElement {
  const { q = '', entry: key } = useToolParams();
  const entry = useSavedEntry(key);
  const isLoading = !!key && entry === undefined;
  return (
    <Screen title={tool.name}>
      {!isLoading && <Editor key={key} topic={q} saved={entry?.tool === 'description' ? entry : undefined} />}
    </Screen>
  );
}

function Editor({ topic, saved }: { topic: string; saved?: EntryOf<'description'> }): ReactElement {
  const run = useToolRun<'description', DescriptionBrief>((brief) => generateDescription(brief, saved));
  // The form as last written from, or as it opened.
  const [written, setWritten] = useState(() =>
    saved ? formOf(saved) : { topic, keywords: '', chapters: [], socials: '' },
  );
  const [isEditing, setEditing] = useState(false);
  const form = useForm({ resolver: standardSchemaResolver(DescriptionForm), defaultValues: written });
  const { control, handleSubmit, setValue, formState } = form;
  const typed = useWatch({ control });
  // Whatever is typed while the model writes keeps the form on screen.
  const result = !isEditing && isSame(typed, written) ? run.entry : undefined;
  // A topic alone is too little to ask about.
  const leaveQuestion = useLeaveGuard(!isSame({ ...typed, topic }, { ...written, topic }) || !!run.failure);

  const generate = handleSubmit((brief) => {
    Keyboard.dismiss();
    setWritten(structuredClone(form.getValues()));
    setEditing(false);
    run.start(brief);
  });

  return (
    <>
      <Pinned>
        <FormField
          testID="tool-input"
          control={control}
          name="topic"
          icon="search-outline"
          label="Topic"
          placeholder="Your video’s topic"
        />
      </Pinned>
      {result ? (
        <DescriptionResult entry={result} onEdit={() => setEditing(true)} />
      ) : (
        <>
          <Page gap={16}>
            {run.failure && <FailureNotice kind={run.failure} />}
            <FormField
              control={control}
              name="keywords"
              label="Keywords (optional)"
              hint="Separate them with commas."
            />
            <ChapterRows form={form} />
            <FormField
              multiline
              verbatim
              control={control}
              name="socials"
              label="Social links (optional)"
              hint="One to a line. Chapters and links never go to the model."
            />
            <SampleSuggestions
              of="topics"
              onPick={(picked) => setValue('topic', picked, { shouldValidate: true })}
            />
          </Page>
          <Pinned gap={6} style={{ paddingTop: 10 }}>
            {Object.keys(formState.errors).length > 0 && <ErrorText>Mend the marked fields first.</ErrorText>}
            <Button
              testID="tool-run"
              label="Write description"
              busy={run.pending}
              onPress={() => void generate()}
            />
          </Pinned>
        </>
      )}
      {leaveQuestion}
    </>
  );
}
