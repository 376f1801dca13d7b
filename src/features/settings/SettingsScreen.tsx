import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Page, Row } from '@/components/ui/layout';
import { DISCLAIMER, PrivacyNotice } from '@/components/screen/legal';
import { NumberField } from '@/components/ui/NumberField';
import { Screen } from '@/components/screen/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { SectionLabel, Text } from '@/components/ui/Text';
import { nextReset } from '@/domain/model/searchDay';
import { MAX_ALERT_THRESHOLD, Settings } from '@/domain/model/settings';
import { useAppDispatch, useAppSelector, useNow, useSelectorNow } from '@/store/hooks';
import { selectAuditCredits, selectSearchesLeft, selectSlots } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';
import { clockTime } from '@/utils/format';
import { capitalize } from '@/utils/text';

import { DataKeyCard } from './DataKeyCard';
import { ModelCard } from './ModelCard';

const THEMES = Settings.shape.theme.options.map((theme) => ({ value: theme, label: capitalize(theme) }));
const MAX_SEARCH_ALLOWANCE = 100_000;

function RemainingCard(): ReactElement {
  const { used, available } = useAppSelector(selectSlots);
  const figures = [
    { testID: 'remaining-audits', name: 'Audit credits today', value: useSelectorNow(selectAuditCredits) },
    { testID: 'remaining-slots', name: 'Free tracking slots', value: `${available - used} of ${available}` },
    { testID: 'remaining-searches', name: 'Searches today', value: useSelectorNow(selectSearchesLeft) },
  ];
  return (
    <Card>
      <SectionLabel>Remaining</SectionLabel>
      {figures.map(({ testID, name, value }) => (
        <Row key={name} spread>
          <Text>{name}</Text>
          <Text voice="figure" testID={testID}>
            {value}
          </Text>
        </Row>
      ))}
      <Text voice="note">
        {`Searches are as counted on this device; anyone who shares the key spends them too. They reset at ${clockTime(nextReset(useNow()))} your time.`}
      </Text>
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { theme, alertThreshold, searchAllowance } = useAppSelector((state) => state.settings);
  const change = (changes: Partial<Settings>): void => void dispatch(settingsChanged(changes));
  return (
    <Screen root title="Settings">
      <Page>
        <Segmented
          label="Theme"
          options={THEMES}
          value={theme}
          onChoose={(chosen) => change({ theme: chosen })}
        />
        <DataKeyCard />
        <RemainingCard />
        <Card>
          <SectionLabel>Limits</SectionLabel>
          <NumberField
            testID="alert-threshold"
            label="Alert threshold, in positions"
            hint="A tracked rank must move this far to alert you."
            range={[1, MAX_ALERT_THRESHOLD]}
            value={alertThreshold}
            onValue={(positions) => change({ alertThreshold: positions })}
          />
          <NumberField
            testID="search-allowance"
            label="Searches a day"
            hint="YouTube allows 100 unless Google has raised your project’s quota."
            range={[1, MAX_SEARCH_ALLOWANCE]}
            value={searchAllowance}
            onValue={(searches) => change({ searchAllowance: searches })}
          />
        </Card>
        <ModelCard />
        <Card>
          <SectionLabel>About and privacy</SectionLabel>
          <Text>{`${DISCLAIMER} Its scores are its own estimates.`}</Text>
          <PrivacyNotice />
        </Card>
      </Page>
    </Screen>
  );
}
