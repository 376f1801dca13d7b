import { EntryHeading } from '@/domain/model/history';

const TOOL_IDS = EntryHeading.shape.tool.options;

/** Hand-offs open inside the tab that made them, so that Back returns to where they came from. */
const handOffPaths = (prefix: string): Record<string, string> => ({
  ...Object.fromEntries(TOOL_IDS.map((id) => [id, prefix + id])),
  trackerAdd: `${prefix}track`,
  trackerItem: `${prefix}tracked`,
});

/** Every screen's path, on the web and under the app's scheme. */
export const PATHS = {
  Tools: { initialRouteName: 'home' as const, screens: { home: '', ...handOffPaths('') } },
  Tracker: {
    initialRouteName: 'trackerList' as const,
    screens: { trackerList: 'tracker', trackerAdd: 'tracker/add', trackerItem: 'tracker/item' },
  },
  History: {
    initialRouteName: 'historyList' as const,
    screens: { historyList: 'history', historyEntry: 'history/entry', ...handOffPaths('history/') },
  },
  Settings: 'settings',
};
