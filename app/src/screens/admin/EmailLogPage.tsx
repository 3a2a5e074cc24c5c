import type { Delivery } from '@fleet/core/contract/deliveries';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Layout';
import { DatedLog } from '../../components/logs/DatedLog';
import { ResultLine } from '../../components/reminders/DeliveryResults';
import { Text } from '../../components/Text';
import { useEmailLog } from '../../hooks/deliveries';
import { useOrganisation } from '../../hooks/session';
import { spellInstant } from '../../utils/instants';

function EmailEntry({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation('messaging');
  const when = spellInstant(delivery.at, useOrganisation().timeZone);
  return (
    <Card testID="email-entry" style={{ gap: 6, padding: 14 }}>
      <Text variant="rowTitle">{delivery.subject}</Text>
      <Text variant="caption" ink="muted">
        {t('log.attempt', { when, purpose: t(`purpose.${delivery.purpose}`), number: delivery.attempts })}
      </Text>
      <ResultLine result={delivery} />
    </Card>
  );
}

export function EmailLogPage() {
  const { t } = useTranslation('messaging');
  return (
    <DatedLog
      title={t('log.emails')}
      icon="envelope"
      useEntries={useEmailLog}
      renderEntry={(delivery) => <EmailEntry delivery={delivery} />}
    />
  );
}
