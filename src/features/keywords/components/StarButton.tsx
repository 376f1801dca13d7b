import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { type KeywordRow, scopedKey, type SearchScope } from '@/domain/model/keywordRun';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { phraseStarred, phraseUnstarred } from '@/store/slices/shortlist';
import { toIso } from '@/utils/time';

export function StarButton({
  row,
  scope: { source, locale },
}: {
  row: KeywordRow;
  scope: SearchScope;
}): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const key = scopedKey({ source, locale }, row.phrase);
  const starred = useAppSelector((state) => state.shortlist[key]);

  function toggle(): void {
    if (!starred) return void dispatch(phraseStarred({ source, locale, row, starredAt: toIso(Date.now()) }));
    dispatch(phraseUnstarred(key));
    toast({
      text: 'Removed from your shortlist',
      action: { label: 'Undo', onPress: () => dispatch(phraseStarred(starred)) },
    });
  }

  return (
    <IconButton
      testID="star"
      icon={starred ? 'star' : 'star-outline'}
      color={starred ? 'accentText' : 'softInk'}
      label={starred ? `Remove ${row.phrase} from shortlist` : `Shortlist ${row.phrase}`}
      onPress={toggle}
    />
  );
}
