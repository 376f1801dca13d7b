import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { scatter } from '@/utils/numbers';

/** Over a colour of the video's own, which is all that shows offline and for sample videos. */
export function Thumbnail({ videoId, url }: { videoId: string; url: string | null }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: `hsl(${Math.round(scatter(videoId) * 360)}, 26%, 44%)` }]}
    >
      {url && <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 72, height: 41, borderRadius: 7, overflow: 'hidden' },
});
