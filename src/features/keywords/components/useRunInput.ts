import { useMemo } from 'react';

import type { InputRule } from '@/domain/input/inputs';
import { useAppSelector } from '@/store/hooks';

import { runInput, type RunRequest } from '../ideas/runRequest';

export function useRunInput(): InputRule<RunRequest> {
  const language = useAppSelector((state) => state.settings.locale.language);
  return useMemo(() => runInput(language), [language]);
}
