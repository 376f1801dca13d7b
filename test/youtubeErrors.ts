export type Reply = [status: number, body: unknown, headers?: Record<string, string>];

function refusal(code: number, reason: string, message: string, details: object[] = []): Reply {
  return [code, { error: { code, message, errors: [{ reason, message }], details } }];
}

/** The shapes in which YouTube says no. */
export const REFUSALS = {
  searchesSpent: refusal(429, 'rateLimitExceeded', 'Quota exceeded: searches per day', [
    { reason: 'RATE_LIMIT_EXCEEDED', metadata: { quota_unit: '1/d/{project}' } },
  ]),
  unitsSpent: refusal(403, 'quotaExceeded', 'You have exceeded your <a href="/quota">quota</a>'),
  oldDailyLimit: refusal(403, 'dailyLimitExceeded', 'Daily limit'),
  throttled: refusal(429, 'rateLimitExceeded', 'Too many per minute', [
    { metadata: { quota_unit: '1/min/{project}' } },
  ]),
  userThrottled: refusal(403, 'userRateLimitExceeded', 'Slow down'),
  badKey: refusal(400, 'badRequest', 'Not valid', [{ reason: 'API_KEY_INVALID' }]),
  oldBadKey: refusal(400, 'keyInvalid', 'Bad request'),
  apiDisabled: refusal(403, 'accessNotConfigured', 'Disabled', [
    { links: [] },
    { reason: 'SERVICE_DISABLED' },
  ]),
  keyRestricted: refusal(403, 'forbidden', 'Blocked', [{ reason: 'API_KEY_HTTP_REFERRER_BLOCKED' }]),
  keyMissing: refusal(403, 'forbidden', 'The key is missing'),
  noPlaylist: refusal(404, 'playlistNotFound', 'No such playlist'),
  badRequest: refusal(400, 'invalidParameter', 'Bad parameter'),
  serverFault: refusal(503, 'backendError', 'Backend error'),
  signInPage: [200, '<!doctype html><title>Guest Wi-Fi</title>'] as Reply,
};
