import type { DocumentDetail } from '@fleet/core/contract/documents';
import { gapBetween } from '@fleet/core/cover';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Chip';
import { Card, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { spellPeriod } from '../../utils/spell-period';
import { daysIn } from './GapNotice';

/** Newest first. A document that was never renewed has no chain to show. */
export function VersionChain({ document, onOpen }: { document: DocumentDetail; onOpen(id: string): void }) {
  const { t } = useTranslation('documents');
  if (document.versions.length < 2) return null;
  const versions = [...document.versions].reverse();
  return (
    <Card heading={t('page.versions')}>
      {versions.map((version, index) => {
        const isShown = version.id === document.id;
        const before = versions[index + 1];
        const gap = before && gapBetween(before, version);
        return (
          <ListRow
            key={version.id}
            look="inset"
            edge={isShown ? 'primary' : 'neutral'}
            title={spellPeriod(version)}
            subtitle={version.number}
            onPress={isShown ? undefined : () => onOpen(version.id)}
          >
            {(isShown || index === 0 || gap) && (
              <Row wrap gap={6}>
                {isShown && <Tag tone="primary" label={t('page.thisVersion')} />}
                {index === 0 && <Tag label={t('page.newest')} />}
                {gap && <Tag tone="warning" label={t('gap.before', { count: daysIn(gap) })} />}
              </Row>
            )}
          </ListRow>
        );
      })}
    </Card>
  );
}
