import { spellDate, spellDay } from '@fleet/core/calendar';
import type { DocumentSummary } from '@fleet/core/contract/documents';
import { isAwaitingStart } from '@fleet/core/cover';
import { statusOf } from '@fleet/core/status';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatusWindow } from '../store/status-window';
import { STATUS_LOOK } from '../theme/status-look';
import { holdersLabel } from '../utils/holders-label';
import { Tag } from './Chip';
import { ExpiryBadge } from './ExpiryBadge';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface Props {
  document: DocumentSummary;
  /** On a card: no icon, and an edge in the status's colour. */
  inset?: boolean;
  /** In place of opening the document. */
  onPress?(document: DocumentSummary): void;
}

export const DocumentRow = memo(function DocumentRow({ document, inset, onPress }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const window = useStatusWindow();
  const { id, title, typeName, issueDate, expiryDate, current, earlierPeriods = [] } = document;
  const { tone } = STATUS_LOOK[statusOf(expiryDate, window)];
  const awaiting = current && isAwaitingStart(document, earlierPeriods, window.today);
  const icon = document.vehiclePlate ? 'truck' : document.driverName ? 'id-card' : 'file-alt';

  return (
    <ListRow
      testID="document-row"
      title={title}
      subtitle={[typeName, holdersLabel(document)].filter(Boolean).join(' · ')}
      {...(inset ? { look: 'inset', edge: tone } : { icon })}
      onPress={() => (onPress ? onPress(document) : navigation.navigate('DocumentPage', { id }))}
    >
      <Row wrap gap={4} style={{ marginTop: 2, columnGap: 10 }}>
        <ExpiryBadge expiryDate={expiryDate} />
        <Row gap={4}>
          <Glyph name="calendar-alt" size={10} />
          <Text variant="caption" ink="muted">
            {spellDate(expiryDate)}
          </Text>
        </Row>
        {awaiting && issueDate && (
          <Tag
            tone="warning"
            icon="exclamation-triangle"
            label={t('startsOn', { day: spellDay(issueDate) })}
          />
        )}
        {!current && <Tag icon="history" label={t('inHistory')} />}
        {document.matchedInFile && <Tag icon="search" label={t('foundInFile')} />}
      </Row>
    </ListRow>
  );
});
