import type { ToolId } from '@/domain/model/history';
import type { HistoryItem } from '@/services/storage/historyStore';
import { fold, withoutEmoji } from '@/utils/text';

/** The entries that hold every word of the query, whatever its case and accents. */
export function findEntries(
  items: readonly HistoryItem[],
  tool: ToolId | null,
  query: string,
): HistoryItem[] {
  const words = fold(withoutEmoji(query).trim() || query)
    .replace(/"/g, '')
    .split(' ');
  return items.filter(
    (item) => (tool === null || item.tool === tool) && words.every((word) => item.searchText.includes(word)),
  );
}
