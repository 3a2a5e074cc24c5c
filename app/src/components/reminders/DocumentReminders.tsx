import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDocumentReminders } from '../../hooks/reminders';
import { useCan } from '../../hooks/session';
import { Button } from '../Button';
import { Card } from '../Layout';
import { Loaded } from '../States';
import { Text } from '../Text';
import { ReminderTile } from './ReminderTile';

/** The reminders card of a document's page. A document in history takes no new ones. */
export function DocumentReminders({ documentId, current }: { documentId: string; current: boolean }) {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const reminders = useDocumentReminders(documentId);
  const canAdd = useCan('reminder.edit') && current;
  return (
    <Card heading={t('title')}>
      <Loaded query={reminders}>
        {(all) => {
          const shown = all.filter(({ cancelledBy }) => cancelledBy !== 'user');
          if (shown.length === 0) return <Text ink="muted">{t('noneOnDocument')}</Text>;
          return shown.map((reminder) => <ReminderTile key={reminder.id} reminder={reminder} onDocument />);
        }}
      </Loaded>
      {canAdd && (
        <Button
          writes
          variant="outline"
          icon="bell"
          label={t('add')}
          onPress={() => navigation.navigate('ReminderForm', { documentId })}
        />
      )}
    </Card>
  );
}
