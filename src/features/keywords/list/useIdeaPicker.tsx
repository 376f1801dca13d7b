import { type ReactNode, type RefObject, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import type { Idea, KeywordRun } from '@/domain/model/keywordRun';

/** A run with fewer phrases than this would be a dead end without its other ideas. */
const ENOUGH_PHRASES = 10;

interface IdeaPicker {
  isShown: boolean;
  ticked: Idea[];
  /** Render it just above the ideas. */
  anchor: ReactNode;
  toggle(phrase: string): void;
  /** Shows the ideas, and scrolls to them. */
  reveal(): void;
}

export function useIdeaPicker(run: KeywordRun, page: RefObject<ScrollView | null>): IdeaPicker {
  const [phrases, setPhrases] = useState<string[]>([]);
  const [asked, setAsked] = useState<'justNow' | 'earlier'>();
  return {
    isShown: !!asked || (run.moreIdeas.length > 0 && run.rows.length <= ENOUGH_PHRASES),
    ticked: run.moreIdeas.filter(({ phrase }) => phrases.includes(phrase)),
    // A new view reports where it is, which an old one that has only moved does not do in a browser.
    anchor: (
      <View
        key={asked}
        onLayout={({ nativeEvent: { layout } }) => {
          if (asked !== 'justNow') return;
          page.current?.scrollTo({ y: layout.y, animated: false });
          setAsked('earlier');
        }}
      />
    ),
    toggle: (phrase) =>
      setPhrases(
        phrases.includes(phrase) ? phrases.filter((other) => other !== phrase) : [...phrases, phrase],
      ),
    reveal: () => setAsked('justNow'),
  };
}
