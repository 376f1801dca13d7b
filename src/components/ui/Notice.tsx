import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { type Action, TextButton } from './Button';
import { Icon } from './Icon';
import { Column } from './layout';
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
  // An alert is read out as one text, in which its parts would run together.
  const space = (
    <Text accessible={false} importantForAccessibility="no" style={styles.space}>
      {' '}
    </Text>
  );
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
        {!!detail && space}
        {!!detail && <Text voice="note">{detail}</Text>}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Fragment key={action.label}>
              {space}
              <TextButton {...action} />
            </Fragment>
          ))}
        </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
  space: { position: 'absolute' },
}));
