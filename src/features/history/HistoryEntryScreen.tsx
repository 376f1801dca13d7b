import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Page, Pinned } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { Screen } from '@/components/screen/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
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
            <StateMessage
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
        <Text voice="name" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text voice="measure">{`Saved ${dateAndTime(entry.createdAt)}`}</Text>
      </Pinned>
      {resultView(entry.tool, entry)}
    </Screen>
  );
}
