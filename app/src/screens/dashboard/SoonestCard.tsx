import type { DocumentSummary } from '@fleet/core/contract/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DocumentRow } from '../../components/DocumentRow';
import { Card, Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOpenDocuments } from '../../hooks/open-documents';
import { useStatusWindow } from '../../store/status-window';

interface Props {
  /** As the server last gave them. Some may have expired since. */
  documents: DocumentSummary[];
  comingCount: number;
}

export function SoonestCard({ documents, comingCount }: Props) {
  const { t } = useTranslation('dashboard');
  const { today } = useStatusWindow();
  const openDocuments = useOpenDocuments();
  const coming = documents.filter(({ expiryDate }) => expiryDate >= today);
  const seeAll = comingCount > coming.length && (
    <Button
      variant="link"
      label={t('soonest.all')}
      onPress={() => openDocuments({ expiresFrom: today })}
      style={styles.seeAll}
    />
  );
  return (
    <Card heading={t('soonest.title')} action={seeAll}>
      <Column gap={8}>
        {coming.map((document) => (
          <DocumentRow key={document.id} document={document} inset />
        ))}
        {coming.length === 0 && (
          <Text ink="muted">{t(comingCount > 0 ? 'soonest.outdated' : 'soonest.none')}</Text>
        )}
      </Column>
    </Card>
  );
}

// Its touch target reaches into the card's padding, so that the heading keeps its height.
const styles = StyleSheet.create({ seeAll: { marginVertical: -12 } });
