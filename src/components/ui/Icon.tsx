import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/palettes';
import { themedStyles, usePalette } from '@/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export function Icon({ name, size = 20, color = 'softInk' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

export function IconTile({ name }: Pick<Props, 'name'>): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} color="accentText" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentWash,
  },
}));
