import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  type CompositeNavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import type { SearchScope } from '@/domain/model/keywordRun';
import { LANGUAGES, type NamedCode, REGIONS } from '@/domain/language/locales';
import { useAppSelector, useServices } from '@/store/hooks';
import { selectScope } from '@/store/selectors';

import type { HandOffParams, HandOffRoute, StackParams, TabParams, ToolParams } from './routes';

type Navigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParams>,
  BottomTabNavigationProp<TabParams>
>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

interface Moves {
  open: Navigation['push'];
  /** Opens a tool with this text in its field, and runs it. */
  handOff(route: HandOffRoute, text: string, params?: HandOffParams): void;
  back(): void;
  toTab(tab: keyof TabParams): void;
}

/** Each move is made only from the screen in front, so the second tap of a double tap does nothing. */
export function useMoves(): Moves {
  const navigation = useAppNavigation();
  const { tickets } = useServices();
  return useMemo(() => {
    const open: Moves['open'] = (...target) => navigation.isFocused() && navigation.push(...target);
    return {
      open,
      handOff: (route, q, params) => open(route, { q, ticket: tickets.issue(), ...params }),
      back: () => navigation.isFocused() && navigation.goBack(),
      toTab: (tab) => navigation.navigate(tab),
    };
  }, [navigation, tickets]);
}

export function useToolParams(): ToolParams {
  return useRoute<RouteProp<StackParams, HandOffRoute>>().params ?? {};
}

/** The creator's source and locale, or the locale that a hand-off brought. */
export function useSearchScope(): SearchScope {
  const { source, locale } = useAppSelector(selectScope);
  const { region, language } = useToolParams();
  const known = (codes: NamedCode[], wanted?: string): string | undefined =>
    codes.find(({ code }) => code === wanted)?.code;
  return {
    source,
    locale: {
      region: known(REGIONS, region) ?? locale.region,
      language: known(LANGUAGES, language) ?? locale.language,
    },
  };
}
