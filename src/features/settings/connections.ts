import { z } from 'zod';

import { Failure } from '@/domain/failure';
import { parsedBy } from '@/domain/inputs';
import { isSafeAddress, parseModelAddress } from '@/domain/serverAddress';
import { createChatModel } from '@/services/textModel/chatModel';
import { createYouTubeRequests } from '@/services/videoData/youtubeRequests';
import type { AppThunk } from '@/store/createApp';
import { refusalForgotten } from '@/store/slices/searches';
import { settingsChanged } from '@/store/slices/settings';
import { tidy } from '@/utils/text';

const ANY_VIDEO_ID = '00000000000';

/** Keys are pasted with spaces, line ends and quotes around them, and hold none themselves. */
const keyInput = z
  .string()
  .max(1000, 'That is too long to be a key')
  .transform((text) => tidy(text).replace(/^["']|["']$|^Bearer | /g, ''))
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
    await createYouTubeRequests({ baseUrl: env.videoApiUrl, getKey: () => key })
      .videos([ANY_VIDEO_ID])
      .catch((error: unknown) => {
        // Only a good key can run out.
        if (!(error instanceof Failure && error.kind === 'unitLimit')) throw error;
      });
  };
}

/** An empty key removes it. */
export function saveDataKey(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secrets, reload }) => {
    await secrets.set('dataKey', key);
    dispatch(refusalForgotten());
    await reload();
  };
}

export async function testModel({ key, ...model }: ModelConnection): Promise<void> {
  await createChatModel(model, key).complete('List three colours.');
}

export function saveModel(connection: ModelConnection | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secrets }) => {
    await secrets.set('modelKey', connection?.key ?? '');
    dispatch(settingsChanged({ model: connection && { url: connection.url, name: connection.name } }));
  };
}
