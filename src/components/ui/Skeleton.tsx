import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { usePalette } from '@/theme/useTheme';

import { Card } from './Card';
import { Column, Row } from './layout';

function Bone({ width, height = 10 }: { width: DimensionValue; height?: number }): ReactElement {
  return <View style={{ width, height, borderRadius: height / 2, backgroundColor: usePalette().line }} />;
}

const CHIP_WIDTHS = [130, 90, 150, 110, 84, 160, 120, 100, 140, 96, 124, 150];

/** Stands in the shape of a result that is on its way. */
export function Skeleton({ shape }: { shape: 'rows' | 'chips' }): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {shape === 'chips' ? (
        <Row wrap gap={8}>
          {CHIP_WIDTHS.map((width, index) => (
            <Bone key={index} width={width} height={36} />
          ))}
        </Row>
      ) : (
        [70, 55, 80, 60].map((percent) => (
          <Card key={percent}>
            <Row gap={12}>
              <Bone width={44} height={44} />
              <Column fill>
                <Bone width={`${percent}%`} height={14} />
                <Bone width="90%" />
              </Column>
            </Row>
          </Card>
        ))
      )}
    </Column>
  );
}
