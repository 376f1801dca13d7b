import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  problem?: boolean;
  /** The way forward. */
  children?: ReactNode;
}

/** The one layout for a screen that is empty, blocked or failed. */
export function StateMessage({ icon, title, body, problem, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column role={problem ? 'alert' : undefined} style={styles.message}>
      <View style={styles.halo}>
        <Icon name={icon} size={28} color={problem ? 'bad' : 'accentText'} />
      </View>
      <Text voice={title.length > 36 ? 'heading' : 'title'} centered>
        {title}
      </Text>
      {!!body && (
        <Text color="softInk" centered>
          {body}
        </Text>
      )}
      <Column style={styles.way}>{children}</Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { paddingTop: 24, paddingHorizontal: 12, width: '100%', maxWidth: 360, alignSelf: 'center' },
  halo: {
    width: 68,
    height: 68,
    borderRadius: 34,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  way: { marginTop: 6 },
}));
