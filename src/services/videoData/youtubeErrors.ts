import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import type { FailureKind } from '@/domain/model/failure';

const ErrorBody = z.object({
  error: z.object({
    message: z.string().default(''),
    errors: z.array(z.object({ reason: z.string().optional() })).default([]),
    details: z
      .array(
        z.object({
          reason: z.string().optional(),
          metadata: z.object({ quota_unit: z.string().optional() }).optional(),
        }),
      )
      .default([]),
  }),
});

/** `noUploads` is YouTube's 404 for the playlist of a channel with no videos: an answer, not a failure. */
export function classifyResponse(
  response: Pick<AxiosResponse<unknown>, 'status' | 'data'> | undefined,
): FailureKind | 'noUploads' {
  if (!response?.status) return 'offline';
  const { status } = response;
  const error = ErrorBody.safeParse(response.data).data?.error;
  if (status >= 500) return 'busy';
  if (!error) return status === 429 ? 'busy' : 'unreadable';

  const reasons = [...error.errors, ...error.details].map(({ reason }) => reason ?? '');
  const has = (pattern: RegExp): boolean => reasons.some((reason) => pattern.test(reason));
  const isDaily =
    /per day/i.test(error.message) || error.details.some((d) => d.metadata?.quota_unit?.includes('/d/'));

  if (has(/^(quotaExceeded|dailyLimitExceeded)$/)) return 'unitLimit';
  if (status === 429 || has(/rateLimitExceeded$/i)) return isDaily ? 'searchLimit' : 'busy';
  if (has(/^(API_KEY_INVALID|keyInvalid|keyExpired)$/)) return 'keyInvalid';
  if (has(/^(SERVICE_DISABLED|accessNotConfigured)$/)) return 'apiDisabled';
  if (has(/^API_KEY_.*_BLOCKED$/)) return 'keyRestricted';
  if (has(/^playlistNotFound$/)) return 'noUploads';
  if (has(/^forbidden$/)) return /missing/i.test(error.message) ? 'keyMissing' : 'keyRestricted';
  return 'refused';
}
