import { type ComponentProps, memo, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Author } from '@/domain/model/history';
import { useServices } from '@/store/hooks';
import { GAP } from '@/theme/measures';
import { useTextRoom } from '@/theme/useTextRoom';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Page, Pinned, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useCopyAndShare } from './useCopyAndShare';

const ROOM_FOR_THREE_LABELS = 360;

export const AUTHOR_NOTES: Record<Author, string> = {
  model: 'Written by your model.',
  modelAndTemplates: 'Written by your model, and filled out from local templates.',
  modelFailed: 'The model failed, so this is from local templates.',
  templates: 'From local templates. Set up a model in Settings for fresh wording.',
};

export function SampleNotice(): ReactElement {
  return <Notice message="Sample data: invented videos and channels, not from YouTube." />;
}

interface ButtonsProps {
  /** They share their row with a button of the tool's own. */
  isSecondary: boolean;
  disabled: boolean;
  onCopy(): void;
  onShare(): void;
}

const CopyAndShare = memo(function CopyAndShare({ isSecondary, disabled, onCopy, onShare }: ButtonsProps) {
  const isTight = useTextRoom() < ROOM_FOR_THREE_LABELS && isSecondary;
  const both = { grow: !isTight, iconOnly: isTight, disabled };
  return (
    <>
      <Button
        {...both}
        testID="copy"
        kind={isSecondary ? 'secondary' : 'primary'}
        icon="copy-outline"
        label="Copy"
        onPress={onCopy}
      />
      <Button
        {...both}
        testID="share"
        kind="secondary"
        icon="share-outline"
        label="Share"
        onPress={onShare}
      />
    </>
  );
});

interface Props {
  sample: boolean;
  /** Ready to paste. */
  copyText: string;
  /** For a result that says more when shared than when pasted. */
  shareText?(): string;
  /** Why the result cannot be copied as it stands. */
  refusal?: string;
  /** Says whose data this is. Shown under live results. */
  credit?: string;
  extraButton?: ReactNode;
  scrollProps?: ComponentProps<typeof Page>;
  children: ReactNode;
}

/** Any tool's result, live or from History, with Copy and Share always in reach. */
export function ResultFrame(props: Props): ReactElement {
  const { sample, copyText, shareText, refusal, credit, extraButton, scrollProps, children } = props;
  const { Banner } = useServices().ads;
  const { copy, share } = useCopyAndShare(sample);
  const onCopy = useLatestCallback(() => copy(copyText));
  const onShare = useLatestCallback(() => share(shareText?.() ?? copyText));
  return (
    <>
      <Page {...scrollProps}>
        {sample && <SampleNotice />}
        {children}
        {!sample && !!credit && (
          <Text voice="note" centered>
            {credit}
          </Text>
        )}
        <Banner />
      </Page>
      <Pinned gap={6} style={{ paddingTop: GAP }}>
        {!!refusal && <ErrorText>{refusal}</ErrorText>}
        <Row wrap gap={8}>
          {extraButton}
          <CopyAndShare
            isSecondary={!!extraButton}
            disabled={!!refusal || copyText === ''}
            onCopy={onCopy}
            onShare={onShare}
          />
        </Row>
      </Pinned>
    </>
  );
}
