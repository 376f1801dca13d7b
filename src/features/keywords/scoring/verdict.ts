import type { Evidence } from '@/domain/model/keywordRun';
import type { Creator } from '@/domain/model/settings';
import { countWhere, isPresent } from '@/utils/collections';
import { compactCount, counted } from '@/utils/format';

import { medianMonthlyViews, type Opportunity, type Place, REAL_VIEWS } from './opportunity';

const OTHER_FORMAT = { long: 'Shorts', short: 'Long videos' };

export interface Findings {
  evidence: Evidence;
  creator: Creator;
  aired: readonly Place[];
  opportunity: Opportunity;
}

const countOtherFormat = (aired: readonly Place[]): number =>
  countWhere(aired, ({ standing }) => standing === 'otherFormat');
const isMostlyOtherFormat = (aired: readonly Place[]): boolean => countOtherFormat(aired) > aired.length / 2;

function viewsInWords(monthlyViews: number | null): string {
  if (monthlyViews === null) return 'hidden views';
  return monthlyViews < 1 ? 'hardly any views' : `about ${compactCount(monthlyViews, 'view')} a month`;
}

function aboutFewVideos({ evidence: { top }, aired }: Findings): string {
  if (top.length === 0) return 'No videos found';
  if (top.length === aired.length) return `Only ${counted(top.length, 'video')} found: too few to judge`;
  return top.includes(null) ? 'Too few of its videos could be read' : 'Too few of its videos have aired';
}

function aboutRoom({ aired, creator }: Findings, openings: readonly Place[]): string {
  const [one, many] =
    creator.channelSize === null
      ? ['small channel', 'small channels']
      : ['channel in reach', 'channels in reach'];
  const others = openings.filter(({ standing }) => standing !== 'mine');
  const named = (others.length > 0 ? others : openings).map(({ video }) => video.channelId);
  const theirs = aired.filter(
    ({ video, standing }) => standing !== 'otherFormat' && named.includes(video.channelId),
  );
  const views = viewsInWords(medianMonthlyViews(theirs));
  if (others.length === 1 && theirs.length > aired.length / 2)
    return `1 ${one} holds ${theirs.length} places, with ${views}`;
  if (others.length > 0) {
    const who = counted(others.length, one, many);
    const verb = others.length === 1 ? 'ranks' : 'rank';
    return creator.channelSize === null ? `${who} ${verb} here, with ${views}` : `${who}, with ${views}`;
  }
  if (openings.length > 0) return `You already rank here, with ${views}`;
  if (aired.some(({ standing }) => standing === 'inReach' || standing === 'mine'))
    return `No ${one} here gets ${REAL_VIEWS} views a month`;

  const large = aired.filter(({ standing }) => standing === 'large');
  const smallest = Math.min(...large.map(({ video }) => video.subscribers).filter(isPresent));
  const held = isMostlyOtherFormat(aired) ? 'the rest' : 'the top';
  return `Large channels hold ${held}, from ${compactCount(smallest, 'sub')} up`;
}

function decidingFact(findings: Findings): string {
  const { opportunity } = findings;
  switch (opportunity.obstacle) {
    case 'tooFewVideos':
      return aboutFewVideos(findings);
    case 'offTopic':
      return 'The results are about something else';
    case 'otherFormat':
      return '';
    case 'viewsHidden':
      return 'Most view counts are hidden';
    case 'sizesHidden':
      return `Most channel sizes are hidden; ${viewsInWords(opportunity.monthlyViews)}`;
    default:
      return opportunity.demand < Math.min(0.5, opportunity.room) || opportunity.monthlyViews < REAL_VIEWS
        ? `Little demand: top videos get ${viewsInWords(opportunity.monthlyViews)}`
        : aboutRoom(findings, opportunity.openings);
  }
}

/** The fact that did most to the score, with its figure. */
export function verdictOf(findings: Findings): string {
  const { evidence, aired, creator, opportunity } = findings;
  const taken = countOtherFormat(aired);
  const places = `${taken === evidence.top.length ? 'all' : taken} of the top ${evidence.top.length}`;
  const isWorthSaying = isMostlyOtherFormat(aired) && opportunity.obstacle !== 'offTopic';
  return [isWorthSaying && `${OTHER_FORMAT[creator.videoFormat]} hold ${places}`, decidingFact(findings)]
    .filter(Boolean)
    .join('. ');
}
