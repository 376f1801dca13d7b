import type { ReactElement } from 'react';

import { Segmented } from '@/components/ui/Segmented';
import { capitalize } from '@/utils/text';

import { afterTap, isAscending, type Sort, SORT_KEYS } from '../scoring/sorting';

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
