// Expo inlines each of these at build time, and only when it is spelled out in full.
export const env = {
  videoApiKey: process.env.EXPO_PUBLIC_VIDEO_API_KEY ?? '',
  videoApiUrl: process.env.EXPO_PUBLIC_VIDEO_API_URL || 'https://youtube.googleapis.com/youtube/v3',
  modelUrl: process.env.EXPO_PUBLIC_MODEL_URL ?? '',
  modelName: process.env.EXPO_PUBLIC_MODEL_NAME ?? '',
};

export type Env = typeof env;
