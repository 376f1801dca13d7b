import { type ReactElement, useState } from 'react';
import { Platform, Switch } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RANK_DEPTH, type TrackedItem } from '@/domain/model/tracking';
import type { AlertPermission } from '@/services/device/types';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';
import { alertsSet } from '@/store/slices/tracker';
import { usePalette } from '@/theme/useTheme';
import { counted } from '@/utils/format';

const REFUSALS: Record<Exclude<AlertPermission, 'granted'>, string> = {
  denied: 'Notifications are turned off for this app. Allow them in system settings, then try again.',
  noChannel:
    'Android could not create the channel for rank alerts. Allow notifications in system settings, then try again.',
  unavailable: 'Notifications could not be set up on this device, so it could not ask for permission.',
};

export function AlertSwitch({ item }: { item: TrackedItem }): ReactElement {
  const dispatch = useAppDispatch();
  const colors = usePalette();
  const { notifier } = useServices();
  const threshold = useAppSelector((state) => state.settings.alertThreshold);
  const [permission, setPermission] = useState<AlertPermission | 'asking' | null>(null);
  const isOn = item.alertsOn || permission === 'asking';

  async function change(wanted: boolean): Promise<void> {
    setPermission(wanted ? 'asking' : null);
    const answer = wanted ? await notifier.requestPermission().catch(() => 'unavailable' as const) : null;
    dispatch(alertsSet({ id: item.id, alertsOn: answer === 'granted' }));
    setPermission(answer);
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
      {permission && permission !== 'asking' && permission !== 'granted' && (
        <Notice
          problem
          message={REFUSALS[permission]}
          actions={
            notifier.openSettings && [{ label: 'Open system settings', onPress: notifier.openSettings }]
          }
        />
      )}
    </Card>
  );
}
