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
import { useToolParams } from '@/navigation/hooks';

import { ChapterRows } from './ChapterRows';
import { DescriptionResult } from './DescriptionResult';
import { DescriptionForm } from './form';
import { generateDescription } from './generateDescription';

export function DescriptionScreen({ tool }: ToolScreenProps): ReactElement {
  const run = useToolRun(generateDescription);
  const [submitted, setSubmitted] = useState<string | null>(null);
  const edit = (): void => setSubmitted(null);
  const { control, handleSubmit, setValue, getValues, formState } = useForm({
    resolver: standardSchemaResolver(DescriptionForm),
    defaultValues: { topic: useToolParams().q ?? '', keywords: '', chapters: [], socials: '' },
  });
  // Whatever is typed while the model writes keeps the form on screen.
  const result = JSON.stringify(useWatch({ control })) === submitted ? run.entry : undefined;
  const { keywords, chapters, socials } = formState.dirtyFields;
  const leaveQuestion = useLeaveGuard(!result && !!(keywords || chapters?.length || socials));

  const generate = handleSubmit((brief) => {
    Keyboard.dismiss();
    setSubmitted(JSON.stringify(getValues()));
    run.start(brief);
  });

  return (
    <Screen title={tool.name}>
      <Pinned>
        <FormField
          testID="tool-input"
          control={control}
          name="topic"
          icon="search-outline"
          label="Topic"
          placeholder="Your video’s topic"
          onFocus={edit}
        />
      </Pinned>
      {result ? (
        <DescriptionResult
          entry={result}
          editButton={<Button grow kind="secondary" icon="create-outline" label="Edit" onPress={edit} />}
        />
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
            <ChapterRows control={control} />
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
              onPick={(topic) => setValue('topic', topic, { shouldValidate: true })}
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
    </Screen>
  );
}
