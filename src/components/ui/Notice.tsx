import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { type Action, TextButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  message: string;
  detail?: string;
  problem?: boolean;
  actions?: readonly Action[];
}

/** A line that stays beside a result, with what can be done about it. */
export function Notice({ message, detail, problem, actions = [] }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={problem ? 'alert' : undefined}
      style={[styles.notice, actions.length > 0 && styles.withActions]}
    >
      <Icon
        name={problem ? 'alert-circle-outline' : 'information-circle-outline'}
        size={18}
        color={problem ? 'bad' : 'accentText'}
      />
      <Column fill gap={0}>
        <Text voice="note" color="ink">
          {message}
        </Text>
        {!!detail && <Text voice="note">{detail}</Text>}
        <Row wrap gap={0} style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} />
          ))}
        </Row>
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: 8,
    padding: 11,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
  withActions: { paddingBottom: 0 },
  actions: { columnGap: 20 },
}));
