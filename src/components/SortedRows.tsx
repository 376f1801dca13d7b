import type { ReactElement, ReactNode } from 'react';

import { Column } from './layout';
import { useDrawn } from './useDrawn';

interface Props {
  /** Changes when the creator asks for a new order. */
  order: string;
  children: ReactNode;
}

/** A browser lays out every moved row afresh, so `public/index.html` has those off the screen wait a frame. */
export function SortedRows({ order, children }: Props): ReactElement {
  const webProps = { dataSet: { reordering: useDrawn(order) !== order } };
  return <Column {...webProps}>{children}</Column>;
}
