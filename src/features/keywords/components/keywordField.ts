import { useMemo } from 'react';
import type { TextInputProps } from 'react-native';

import type { InputRule } from '@/domain/input/inputs';
import { useAppSelector } from '@/store/hooks';
import { clamp, sum } from '@/utils/numbers';

import { runInput, type RunRequest } from '../ideas/runRequest';

const CHARACTERS_PER_LINE = 28;
const MOST_LINES = 3;

export function useRunInput(): InputRule<RunRequest> {
  const language = useAppSelector((state) => state.settings.locale.language);
  return useMemo(() => runInput(language), [language]);
}

/** A one-line field would turn a pasted list's line ends into spaces. In this one, Enter still submits. */
export function listFieldProps(text: string): TextInputProps {
  const lines = sum(text.split('\n').map((line) => Math.ceil(line.length / CHARACTERS_PER_LINE) || 1));
  return { multiline: true, blurOnSubmit: true, numberOfLines: clamp(lines, 1, MOST_LINES) };
}
