import { z } from 'zod';

import { Failure } from '@/domain/model/failure';
import { parsedBy } from '@/domain/input/inputs';
import { isSafeAddress, parseModelAddress } from '@/domain/input/serverAddress';
import { pacificDay } from '@/domain/model/searchDay';
import { keyIdOf } from '@/services/secrets';
import { createChatModel, LOADING_WAIT_MS } from '@/services/textModel/chatModel';
import { withRetries } from '@/services/videoData/retries';
import { createYouTubeRequests } from '@/services/videoData/youtubeRequests';
import type { AppThunk } from '@/store/services';
import { keySwapped } from '@/store/slices/searches';
import { settingsChanged, settingsSlice } from '@/store/slices/settings';
import { parseUrl } from '@/utils/parse';
import { tidy } from '@/utils/text';

const ANY_VIDEO_ID = '00000000000';

/** "key=", "API key:", a setting's name or an address up to its `?key=`. A key can itself end in "=". */
const KEY_LABEL = /^.*?(?: ?(?:key|token|secret|authorization))+(?: is)?(?:["']? ?[:=](?!=|$) ?| )/i;

/** Keys are pasted with labels, quotes and line ends around them, and hold no spaces themselves. */
function bareKey(pasted: string): string {
  const value = tidy(pasted).replace(KEY_LABEL, '');
  const unquoted = value.match(/^["'`<](.+?)["'`>]/)?.[1] ?? value;
  return unquoted.replace(/^["'`]|^Bearer |&\w+=.*| #.*|["'`,;]+$| /gi, '');
}

const keyInput = z
  .string()
  .max(1000, 'That is too long to be a key')
  .transform(bareKey)
  .refine((key) => /^[!-~]*$/.test(key), 'A key holds only Latin letters, digits and punctuation');

export const DataKeyForm = z.object({ key: keyInput.refine((key) => key !== '', 'Paste your key first') });

export const ModelForm = z.object({
  url: parsedBy(parseModelAddress, 'Not an address. It looks like http://localhost:11434/v1').refine(
    isSafeAddress,
    'Plain http is allowed only to this device or your home network. Use https',
  ),
  name: z
    .string()
    .max(200, 'That is too long to be a model’s name')
    .transform(tidy)
    .refine(Boolean, 'Give the model’s name'),
  key: keyInput,
});
export type ModelConnection = z.output<typeof ModelForm>;

/** Asks for one video, which costs no search. Rejects with the key's problem. */
export function testDataKey(key: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { env }) => {
    const requests = createYouTubeRequests({ baseUrl: env.videoApiUrl, getKey: () => key });
    await withRetries(() => requests.videos([ANY_VIDEO_ID])).catch((error: unknown) => {
      // Only a good key can run out.
      if (!(error instanceof Failure && error.kind === 'unitLimit')) throw error;
    });
  };
}

/** An empty key removes it. */
export function saveDataKey(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secrets, dataKey, reload }) => {
    const from = keyIdOf(dataKey());
    await secrets.set('dataKey', key);
    dispatch(keySwapped({ day: pacificDay(Date.now()), from, to: keyIdOf(dataKey()) }));
    await reload();
  };
}

export async function testModel({ key, ...model }: ModelConnection, signal: AbortSignal): Promise<void> {
  await createChatModel(model, key, LOADING_WAIT_MS).complete('List three colours.', signal);
}

export function isSameServer(address: string | undefined, other: string | undefined): boolean {
  const originOf = (typed = ''): string | undefined => parseUrl(parseModelAddress(typed) ?? '')?.origin;
  return originOf(address) === originOf(other);
}

/** Wherever this fails or is cut off, no key is left beside the address of another server. */
export function saveModel(connection: ModelConnection | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secrets, rows }) => {
    if (!isSameServer(connection?.url, getState().settings.model?.url)) await secrets.set('modelKey', '');
    dispatch(settingsChanged({ model: connection && { url: connection.url, name: connection.name } }));
    if (!(await rows.isSaved(settingsSlice.name))) throw new Error('The address was not saved');
    await secrets.set('modelKey', connection?.key ?? '');
  };
}
