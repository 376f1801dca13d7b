export const LINKS = {
  youtubeTerms: 'https://www.youtube.com/t/terms',
  googlePrivacy: 'https://policies.google.com/privacy',
  enableDataApi: 'https://console.cloud.google.com/apis/library/youtube.googleapis.com',
};
