import type { ReactElement } from 'react';

import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { countWhere } from '@/utils/collections';
import { capitalize } from '@/utils/text';

import { afterTap, isAscending, type Sort, SORT_KEYS } from '../scoring/sorting';
import { competitionOf, RESULT_CAP } from '../scoring/specFigures';
import type { ListedPhrase } from './useListedPhrases';

export function SortControl({ sort, onChange }: { sort: Sort; onChange(sort: Sort): void }): ReactElement {
  const [arrow, direction] = isAscending(sort) ? ['↑', 'lowest first'] : ['↓', 'highest first'];
  const options = SORT_KEYS.map((key) => ({
    value: key,
    testID: `sort-${key}`,
    label: key === sort.key ? `${capitalize(key)} ${arrow}` : capitalize(key),
    spoken: key === sort.key ? `${capitalize(key)}, ${direction}` : capitalize(key),
  }));
  return (
    <Segmented
      label="Sort by"
      options={options}
      value={sort.key}
      onChoose={(key) => onChange(afterTap(sort, key))}
    />
  );
}

export function CompetitionNote({
  sort,
  phrases,
}: {
  sort: Sort;
  phrases: readonly ListedPhrase[];
}): ReactElement | null {
  const cap = competitionOf(RESULT_CAP);
  if (sort.key !== 'competition' || countWhere(phrases, ({ scores }) => scores?.competition === cap) < 2)
    return null;
  return (
    <Text voice="note">
      {`YouTube stops counting results at a million, so many phrases tie at ${cap}. Those go by the size of the channels that rank.`}
    </Text>
  );
}
