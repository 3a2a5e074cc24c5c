import type { DeliveryResult } from '@fleet/core/contract/deliveries';
import type { NewShare } from '@fleet/core/contract/shares';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Layout';
import { Page } from '../../components/Page';
import { DeliveryResults } from '../../components/reminders/DeliveryResults';
import { EmptyCard } from '../../components/States';
import { Text } from '../../components/Text';
import { useShareProgress } from '../../hooks/deliveries';
import { useOrganisation } from '../../hooks/session';
import { spellInstant } from '../../utils/instants';

const LOOKS = {
  queued: { icon: 'paper-plane', tone: 'neutral' },
  sent: { icon: 'check', tone: 'success' },
  partial: { icon: 'exclamation-triangle', tone: 'warning' },
  failed: { icon: 'exclamation-triangle', tone: 'danger' },
} as const;

function outcomeOf(results: DeliveryResult[]): keyof typeof LOOKS {
  const has = (wanted: DeliveryResult['status']) => results.some(({ status }) => status === wanted);
  if (has('queued')) return 'queued';
  if (!has('sent')) return 'failed';
  return has('failed') ? 'partial' : 'sent';
}

/** Whether a share's messages went out, as it happens. */
export function ShareOutcome({ share, driverName }: { share: NewShare; driverName: string }) {
  const { t } = useTranslation(['messaging', 'common']);
  const navigation = useNavigation();
  const { timeZone } = useOrganisation();
  const results = useShareProgress(share);
  const outcome = outcomeOf(results);
  return (
    <Page title={t('share.title')} footer={<Button label={t('common:done')} onPress={navigation.goBack} />}>
      <EmptyCard {...LOOKS[outcome]} title={t(`share.outcome.${outcome}`, { name: driverName })} />
      <Card role="status">
        <DeliveryResults results={results} />
      </Card>
      <Card>
        <Text variant="small" ink="muted">
          {t('share.link', { when: spellInstant(share.linkExpiresAt, timeZone) })}
        </Text>
        <Text variant="small" selectable>
          {share.url}
        </Text>
      </Card>
    </Page>
  );
}
