import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Button, TextButton } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { Page, Pinned } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { Screen } from '@/components/screen/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ToolId } from '@/domain/model/history';
import { TOOLS } from '@/features/tools/catalog';
import { useMoves } from '@/navigation/hooks';
import type { HistoryList } from '@/services/storage/historyStore';
import { useServices } from '@/store/hooks';
import { GUTTER } from '@/theme/measures';

import { findEntries } from './findEntries';
import { HistoryRows } from './HistoryRows';
import { type HistoryActions, useHistoryActions, useHistoryList } from './useHistory';

const FILTERS = [{ id: null, name: 'All' }, ...Object.values(TOOLS)];

function NothingToShow({ list }: { list: HistoryList }): ReactElement {
  const moves = useMoves();
  const { history } = useServices();
  if (list.status === 'loading') return <Skeleton shape="rows" />;
  if (list.status === 'failed') {
    return (
      <StateMessage
        problem
        icon="alert-circle-outline"
        title="History could not be read"
        body="Nothing was deleted."
      >
        <Button label="Try again" onPress={() => void history.load()} />
      </StateMessage>
    );
  }
  if (list.items.length > 0)
    return <StateMessage icon="search-outline" title="No matches" body="Try other words, or another tool." />;
  return (
    <StateMessage
      icon="time-outline"
      title="No history yet"
      body="Every result is saved here, and opens offline."
    >
      <Button label="Open Tools" onPress={() => moves.toTab('Tools')} />
    </StateMessage>
  );
}

/** It holds the search and the filter, so both go with the last entry and cannot hide the next one. */
function Entries({ list, actions }: { list: HistoryList; actions: HistoryActions }): ReactElement {
  const [tool, setTool] = useState<ToolId | null>(null);
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed, 200);
  const shown = useMemo(() => findEntries(list.items, tool, query), [list, tool, query]);

  return (
    <>
      <Pinned style={styles.search}>
        <Field
          testID="history-search"
          icon="search-outline"
          label="Search History"
          placeholder="Search History"
          value={typed}
          onChangeText={setTyped}
        />
      </Pinned>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filters}
        contentContainerStyle={styles.gutter}
      >
        <ChipGroup role="radiogroup" label="Tool">
          {FILTERS.map(({ id, name }) => (
            <Chip key={name} role="radio" label={name} checked={id === tool} onPress={() => setTool(id)} />
          ))}
        </ChipGroup>
      </ScrollView>
      {shown.length > 0 ? (
        // A new search starts from the top.
        <HistoryRows key={`${tool} ${query}`} items={shown} actions={actions} />
      ) : (
        <Page>
          <NothingToShow list={list} />
        </Page>
      )}
    </>
  );
}

export function HistoryListScreen(): ReactElement {
  const list = useHistoryList();
  const actions = useHistoryActions();
  const [isClearing, setClearing] = useState(false);
  const hasEntries = list.items.length > 0;

  return (
    <Screen
      root
      title="History"
      action={
        hasEntries && (
          <TextButton testID="history-clear" label="Clear all" onPress={() => setClearing(true)} />
        )
      }
    >
      {hasEntries ? (
        <Entries list={list} actions={actions} />
      ) : (
        <Page>
          <NothingToShow list={list} />
        </Page>
      )}
      {isClearing && (
        <ConfirmSheet
          danger
          title="Clear all History?"
          message="Every entry goes, pinned ones too, along with recent seeds. Tracked videos and your shortlist stay. This cannot be undone."
          confirm={{ label: 'Clear History', onPress: actions.clear }}
          onClose={() => setClearing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 4 },
  filters: { flexGrow: 0, flexShrink: 0, marginBottom: 6 },
  gutter: { paddingHorizontal: GUTTER },
});
