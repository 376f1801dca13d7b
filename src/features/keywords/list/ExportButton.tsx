import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { TextButton } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { localDay } from '@/domain/model/quota';
import { exportCsv } from '@/services/device/exportCsv';

import { toCsv } from './csv';
import type { ListedPhrase } from './useListedPhrases';

const SHORT_WORD = /[\p{L}\p{M}\p{N}]{1,12}/gu;
const WORDS_IN_FILE_NAME = 5;

export function ExportButton({
  name,
  phrases,
}: {
  name: string;
  phrases: readonly ListedPhrase[];
}): ReactElement {
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn() {
      const words = (name.match(SHORT_WORD) ?? []).slice(0, WORDS_IN_FILE_NAME);
      return exportCsv(`${['keywords', ...words, localDay(Date.now())].join('-')}.csv`, toCsv(phrases));
    },
    onError: () => toast({ text: 'The file could not be written or shared', problem: true }),
  });
  return <TextButton testID="export" label="Export" onPress={() => isPending || mutate()} />;
}
