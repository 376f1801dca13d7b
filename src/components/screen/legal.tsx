import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { LINKS } from '@/config/links';

import { TextButton } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../ui/Text';

export const DISCLAIMER = 'An independent tool, not affiliated with YouTube.';

const PRIVACY_NOTICE = [
  'There is no account, no server of ours and no analytics. History, the shortlist, the Tracker and your keys stay on this device.',
  "Live data comes from YouTube's API Services. They receive what you search for, video and channel IDs, your region and language, and your data key, under Google's privacy policy.",
  'If you give your channel, its handle or ID is sent to YouTube to read its public size and latest uploads. You are never signed in.',
  'A model that you set up receives topics, keywords and its own key. It never receives chapters or social links.',
  "YouTube's answers are cached for six hours. Results stay in History until you delete them.",
];

export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  return <TextButton role="link" label={label} onPress={() => void Linking.openURL(url)} />;
}

export function PrivacyNotice(): ReactElement {
  return (
    <Column gap={6}>
      {PRIVACY_NOTICE.map((paragraph) => (
        <Text key={paragraph} voice="note">
          {paragraph}
        </Text>
      ))}
      <Row wrap gap={0} style={{ columnGap: 20 }}>
        <ExternalLink label="YouTube Terms of Service" url={LINKS.youtubeTerms} />
        <ExternalLink label="Google Privacy Policy" url={LINKS.googlePrivacy} />
      </Row>
    </Column>
  );
}

/** Stands wherever live data can be turned on or used. */
export function ConsentLine(): ReactElement {
  const [showingNotice, setShowingNotice] = useState(false);
  return (
    <Column gap={0}>
      <Text voice="note" centered>
        Using live data means accepting YouTube’s terms and this app’s privacy notice.
      </Text>
      <Row wrap gap={0} style={{ columnGap: 20, justifyContent: 'center' }}>
        <ExternalLink label="YouTube’s terms" url={LINKS.youtubeTerms} />
        <TextButton label="Privacy notice" onPress={() => setShowingNotice(true)} />
      </Row>
      {showingNotice && (
        <Sheet title="Privacy notice" onClose={() => setShowingNotice(false)}>
          <PrivacyNotice />
        </Sheet>
      )}
    </Column>
  );
}
