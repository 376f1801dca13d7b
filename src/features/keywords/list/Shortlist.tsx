import { type ReactElement, useMemo, useState } from 'react';

import { FailureNotice } from '@/components/screen/failures';
import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import { TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel, Text } from '@/components/ui/Text';
import { scopedKey, type ShortlistItem } from '@/domain/model/keywordRun';
import { useAppSelector, useNow } from '@/store/hooks';
import { selectCreators } from '@/store/selectors';
import { dotted, exactCost, timeAgo } from '@/utils/format';

import { useShortlistLoaded } from '../components/useShortlistLoaded';
import { barePhrases } from '../components/wording';
import { SHORTLIST } from '../run/KeywordRuns';
import { useFromRuns, useRuns, useRunState } from '../run/useRuns';
import { DEFAULT_SORT } from '../scoring/sorting';
import { PhraseSheet } from '../sheet/PhraseSheet';
import { ExportButton } from './ExportButton';
import { movementOf } from './movement';
import { PhraseRow, ROW_GAP } from './PhraseRow';
import { CompetitionNote, SortControl } from './SortControl';
import { useListedPhrases } from './useListedPhrases';

function StarredPhrases({ items }: { items: ShortlistItem[] }): ReactElement {
  const runs = useRuns();
  const now = useNow();
  const creators = useAppSelector(selectCreators);
  const { copy } = useCopyAndShare(items.some(({ source }) => source === 'sample'));
  const { waiting, cause } = useRunState(SHORTLIST);
  const cost = useFromRuns(() => runs.costToScore(items));
  const [sort, setSort] = useState(DEFAULT_SORT);
  const listed = useListedPhrases(SHORTLIST, items, sort, waiting.length > 0);

  // The sheet keeps a phrase that is unstarred from it.
  const [opened, setOpened] = useState<ShortlistItem>();
  const find = (wanted: string): ShortlistItem | undefined => listed.find(({ key }) => key === wanted);
  const open = opened && (find(scopedKey(opened, opened.row.phrase)) ?? opened);

  return (
    <>
      {items.length > 1 && <SortControl sort={sort} onChange={setSort} />}
      {items.length > 0 && (
        <Row spread>
          {waiting.length > 0 ? (
            <Text voice="note">{`Scoring ${waiting.length}…`}</Text>
          ) : (
            <TextButton
              testID="refresh"
              label={dotted('Refresh', exactCost(cost))}
              onPress={() => runs.score(SHORTLIST, items)}
            />
          )}
          <Row gap={16}>
            {waiting.length > 0 && (
              <TextButton testID="stop" label="Stop" onPress={() => runs.stop(SHORTLIST)} />
            )}
            <TextButton testID="copy" label="Copy" onPress={() => copy(barePhrases(listed))} />
            <ExportButton name="shortlist" phrases={listed} />
          </Row>
        </Row>
      )}
      {cause && <FailureNotice kind={cause} />}
      <CompetitionNote sort={sort} phrases={listed} />
      {listed.map((item) => (
        <PhraseRow
          key={item.key}
          testID="shortlist-row"
          row={item.row}
          source={item.source}
          locale={item.locale}
          twin={item.twin}
          isScoring={waiting.includes(item.row.phrase)}
          footnote={dotted(
            item.source === 'sample' ? 'Sample' : item.locale.region,
            item.row.evidence && timeAgo(item.row.evidence.measuredAt, now),
            movementOf(item, creators[item.source]),
          )}
          onOpen={(key) => setOpened(find(key))}
        />
      ))}
      {open && (
        <PhraseSheet
          item={open}
          isScoring={waiting.includes(open.row.phrase)}
          onScore={() => runs.score(SHORTLIST, [open])}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

export function Shortlist(): ReactElement {
  const isReadable = useShortlistLoaded();
  const shortlist = useAppSelector((state) => state.shortlist);
  const items = useMemo(() => Object.values(shortlist), [shortlist]);
  return (
    <Column gap={ROW_GAP}>
      <SectionLabel>Shortlist</SectionLabel>
      {!isReadable && (
        <Notice problem message="Your shortlist could not be read. Come back to this screen to try again." />
      )}
      {isReadable && items.length === 0 && (
        <Text voice="note">Star a phrase to keep it here until its video is up.</Text>
      )}
      <StarredPhrases items={items} />
    </Column>
  );
}
