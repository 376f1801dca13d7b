import { type ReactElement, useState } from 'react';
import { Platform, Switch } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RANK_DEPTH, type TrackedItem } from '@/domain/model/tracking';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { alertsSet } from '@/store/slices/tracker';
import { usePalette } from '@/theme/useTheme';
import { counted } from '@/utils/format';

export function AlertSwitch({ item }: { item: TrackedItem }): ReactElement {
  const dispatch = useAppDispatch();
  const colors = usePalette();
  const { notifier } = useServices();
  const threshold = useAppSelector((state) => state.settings.alertThreshold);
  const [permission, setPermission] = useState<'asking' | 'denied' | null>(null);

  const isOn = item.alertsOn || permission === 'asking';

  async function change(wanted: boolean): Promise<void> {
    setPermission(wanted ? 'asking' : null);
    const alertsOn = wanted && (await notifier.requestPermission().catch(() => false));
    dispatch(alertsSet({ id: item.id, alertsOn }));
    setPermission(wanted && !alertsOn ? 'denied' : null);
  }

  return (
    <Card>
      <Row>
        <Column fill gap={2}>
          <Text voice="control">Rank alerts</Text>
          <Text voice="note">{`For a move of ${counted(threshold, 'position')} or more, or into or out of the top ${RANK_DEPTH}.`}</Text>
        </Column>
        <Switch
          testID="tracker-alerts"
          aria-label="Rank alerts"
          value={isOn}
          onValueChange={change}
          trackColor={{ true: colors.accent, false: colors.line }}
          thumbColor={isOn ? colors.accentEdge : colors.softInk}
          {...Platform.select({ web: { activeThumbColor: colors.accentEdge } })}
        />
      </Row>
      {permission === 'denied' && (
        <Notice
          problem
          message="Notifications are turned off for this app. Allow them in system settings, then try again."
          actions={
            notifier.openSettings && [{ label: 'Open system settings', onPress: notifier.openSettings }]
          }
        />
      )}
    </Card>
  );
}
