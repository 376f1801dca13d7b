import { searchInput } from '@/domain/input/inputs';
import { TrackedItem } from '@/domain/model/tracking';
import type { ToolParams } from '@/navigation/routes';

/** The score that a hand-off brought, if it is one and the keyword being saved is still its phrase. */
export function handedOpportunity(
  { q, opportunity }: ToolParams,
  keyword: string,
  language: string,
): number | undefined {
  const isSamePhrase = searchInput(language).safeParse(q).data === keyword;
  return isSamePhrase && /^\d+$/.test(String(opportunity))
    ? TrackedItem.shape.opportunity.safeParse(Number(opportunity)).data
    : undefined;
}
