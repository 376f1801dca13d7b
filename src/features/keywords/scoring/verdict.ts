import type { Evidence } from '@/domain/model/keywordRun';
import { countWhere } from '@/utils/collections';
import { compactCount, counted } from '@/utils/format';
import { capitalize } from '@/utils/text';

import { FAIR_FROM, ON_TOPIC, type Opening, OPENINGS, openingsOf, type Opportunity } from './opportunity';

const WEAK_FIT = 0.7;
const WEAK_DEMAND = 0.45;
const TIGHT_ROOM = 0.3;

function aboutRoom(
  { top, measuredAt }: Evidence,
  room: number,
  score: number,
  channelSize: number | null,
): string {
  const ofTop = (count: number): string =>
    count === top.length ? `all of the top ${count}` : `${count} of the top ${top.length}`;
  const having = (opening: Opening): number =>
    countWhere(top, (video) => openingsOf(video, measuredAt, channelSize).includes(opening));

  if (room < TIGHT_ROOM) {
    const unknown = countWhere(top, ({ subscribers }) => subscribers === null);
    const large = top.length - unknown - having('withinReach');
    const obstacle =
      unknown > large
        ? `channel size is unknown for ${ofTop(unknown)}`
        : `${channelSize === null ? 'large' : 'much larger'} channels hold ${ofTop(large)}`;
    // With so little room, only its demand can have lifted it this far.
    return capitalize(score >= FAIR_FROM ? `high demand, but ${obstacle}` : obstacle);
  }

  const weight = (opening: Opening): number => having(opening) * OPENINGS[opening];
  const strongest = (Object.keys(OPENINGS) as Opening[]).reduce((best, next) =>
    weight(next) > weight(best) ? next : best,
  );
  const count = having(strongest);
  const [one, many] = {
    withinReach:
      channelSize === null
        ? ['is a small channel', 'are small channels']
        : ['is within your reach', 'are within your reach'],
    old: ['is over two years old', 'are over two years old'],
    untitled: ['titles lacks this phrase', 'titles lack this phrase'],
  }[strongest];
  return capitalize(`${ofTop(count)} ${count === 1 ? one : many}`);
}

/** One sentence with the fact that did most to the score. */
export function verdictOf(evidence: Evidence, opportunity: Opportunity, channelSize: number | null): string {
  const { score, medianViews, relevance, demand, room, fit } = opportunity;
  const places = evidence.top.length;
  if (places === 0) return 'No videos were found';
  if (relevance < ON_TOPIC) return 'The results are about something else';
  if (places < 3) return `Only ${counted(places, 'video')} found: too few to show demand`;
  if (score === null) return 'The top videos hide their view counts';
  if (demand < WEAK_DEMAND && demand < fit)
    return `Little demand: a typical top video has ${compactCount(medianViews, 'view')}`;
  if (fit < WEAK_FIT) return `The top ${places} only partly match this phrase`;
  return aboutRoom(evidence, room, score, channelSize);
}
