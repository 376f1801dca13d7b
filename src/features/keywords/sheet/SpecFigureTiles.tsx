import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Evidence } from '@/domain/model/keywordRun';
import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';
import { compactCount, counted } from '@/utils/format';

import { BAND_COLORS } from '../components/wording';
import type { Scores } from '../scoring/assessment';
import { bandOf, isSkewed, knownViews, meanViews, RESULT_CAP } from '../scoring/specFigures';

function viewsInWords({ top }: Evidence): string {
  const average = meanViews(top);
  if (top.length === 0) return 'No videos to count';
  return average === null ? 'View counts are hidden' : compactCount(average, 'average view');
}

export function SpecFigureTiles({ evidence, scores }: { evidence: Evidence; scores: Scores }): ReactElement {
  const styles = useStyles();
  const { top, totalResults } = evidence;
  const band = scores.volume === null ? null : bandOf(scores.volume);
  return (
    <>
      <Row wrap gap={8} style={styles.tiles}>
        <Column gap={0} style={styles.tile}>
          <Text voice="measure">Volume</Text>
          <Text voice="bigFigure">
            {`${scores.volume ?? '–'} `}
            <Text voice="measure" color={band ? BAND_COLORS[band] : 'softInk'}>
              {band ?? 'Unknown'}
            </Text>
          </Text>
          <Text voice="note">{viewsInWords(evidence)}</Text>
        </Column>
        <Column gap={0} style={styles.tile}>
          <Text voice="measure">Competition</Text>
          <Text voice="bigFigure">{scores.competition}</Text>
          <Text voice="note">
            {totalResults >= RESULT_CAP ? '1M+ results (the cap)' : counted(totalResults, 'result')}
          </Text>
        </Column>
      </Row>
      {isSkewed(top) && (
        <Notice
          message={`One video with ${compactCount(knownViews(top)[0] ?? 0, 'view')} skews the average, so volume overstates demand.`}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    padding: 11,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
}));
