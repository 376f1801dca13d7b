import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Page, Pinned } from '@/components/layout';
import { Placard } from '@/components/Placard';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Type } from '@/components/Type';
import { resultView, TOOLS } from '@/features/tools/catalog';
import type { StackParams } from '@/navigation/routes';
import { useSavedEntry } from '@/store/useSavedEntry';
import { dateAndTime } from '@/utils/format';

export function HistoryEntryScreen({
  route,
}: NativeStackScreenProps<StackParams, 'historyEntry'>): ReactElement {
  const entry = useSavedEntry(route.params?.entry);
  if (!entry) {
    return (
      <Screen title="Saved result">
        <Page>
          {entry === undefined ? (
            <Skeleton shape="rows" />
          ) : (
            <Placard
              icon="time-outline"
              title="This entry cannot be opened"
              body="It was deleted or is damaged. Go back for the rest of your History."
            />
          )}
        </Page>
      </Screen>
    );
  }
  return (
    <Screen title={TOOLS[entry.tool].name}>
      <Pinned gap={0}>
        <Type voice="name" numberOfLines={2}>
          {entry.title}
        </Type>
        <Type voice="measure">{`Saved ${dateAndTime(entry.createdAt)}`}</Type>
      </Pinned>
      {resultView(entry.tool, entry)}
    </Screen>
  );
}
