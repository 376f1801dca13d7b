export const SEO_TIPS = [
  'Put your keyword in the first 40 characters of the title, where it is never cut off.',
  'The first two lines of a description show in search results. Make them the reason to click.',
  'A specific phrase that small channels rank for beats a broad one that only giants hold.',
];
