import { PLACEHOLDER_ORIGIN, SITE_FOLDER } from '@test/site';
import { installChromiumIfMissing } from './chromium';
import { exportWeb } from './expo';

installChromiumIfMissing();
// A developer's own key and model must not reach the flows.
exportWeb(SITE_FOLDER, {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_VIDEO_API_URL: `${PLACEHOLDER_ORIGIN}/youtube/v3`,
  EXPO_PUBLIC_VIDEO_API_KEY: '',
  EXPO_PUBLIC_MODEL_URL: '',
  EXPO_PUBLIC_MODEL_NAME: '',
});
