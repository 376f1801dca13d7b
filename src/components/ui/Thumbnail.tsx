import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { scatter } from '@/utils/numbers';

interface Props {
  videoId: string;
  url: string | null;
  width?: number;
}

/** Over a colour of the video's own, which is all that shows offline and for sample videos. */
export function Thumbnail({ videoId, url, width = 72 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width, backgroundColor: `hsl(${Math.round(scatter(videoId) * 360)}, 26%, 44%)` },
      ]}
    >
      {url && <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: 7, overflow: 'hidden' },
});
