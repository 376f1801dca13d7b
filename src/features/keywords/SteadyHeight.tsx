import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

/** While locked, keeps its height even if a sentence inside wraps onto another line. */
export function SteadyHeight({ locked, children }: { locked: boolean; children: ReactNode }): ReactElement {
  const [height, setHeight] = useState<number>();
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={locked && { height, overflow: 'hidden' }}
    >
      {children}
    </View>
  );
}
