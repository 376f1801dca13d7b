import type { ReactElement } from 'react';

import { FailureNotice } from '@/components/screen/failures';
import { Column } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/Text';
import { isDailyCheckDue } from '@/domain/model/tracking';
import { useAppDispatch, useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectTrackedItems } from '@/store/selectors';
import { countWhere } from '@/utils/collections';
import { counted } from '@/utils/format';

import { runDailyChecks } from './checks';

/** Why some ranks are more than a day old. */
export function OverdueNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const failure = useAppSelector((state) => state.session.dailyCheckFailure);
  const overdue = useSelectorNow((state, now) =>
    countWhere(selectTrackedItems(state), (item) => isDailyCheckDue(item, now)),
  );
  if (!failure || overdue === 0) return null;
  const retry = { label: 'Try again', onPress: () => void dispatch(runDailyChecks()) };
  return (
    <Column gap={4}>
      <SectionLabel>{`${counted(overdue, 'daily check')} failed`}</SectionLabel>
      <FailureNotice kind={failure} retry={retry} />
    </Column>
  );
}
