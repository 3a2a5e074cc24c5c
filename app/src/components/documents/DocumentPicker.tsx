import type { DocumentSummary } from '@fleet/core/contract/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDocumentList } from '../../hooks/documents';
import { PAGE_PADDING } from '../../theme/sizes';
import { DocumentRow } from '../DocumentRow';
import { SearchBox } from '../Field';
import { PagedList } from '../PagedList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  visible?: boolean;
  title: string;
  exclude?(document: DocumentSummary): boolean;
  onPick(document: DocumentSummary): void;
  onClose(): void;
}

function Choices({ exclude, onPick, onClose }: Omit<Props, 'title' | 'visible'>) {
  const { t } = useTranslation('documents');
  const [search, setSearch] = useState('');
  const query = useDocumentList({ q: search.trim() || undefined });
  function pick(document: DocumentSummary) {
    onClose();
    onPick(document);
  }
  return (
    <>
      <SearchBox label={t('list.search')} value={search} onSearch={setSearch} />
      <View style={{ flex: 1, marginHorizontal: -PAGE_PADDING }}>
        <PagedList
          query={{ ...query, data: query.data?.filter((document) => !exclude?.(document)) }}
          renderItem={(document) => <DocumentRow inset document={document} onPress={pick} />}
          empty={
            <Text ink="muted" centred>
              {t('list.noMatch')}
            </Text>
          }
        />
      </View>
    </>
  );
}

/** A searchable dialog of current documents. It closes on a pick. */
export function DocumentPicker({ visible, title, ...choices }: Props) {
  return (
    <Sheet centred visible={visible} title={title} onClose={choices.onClose}>
      <Choices {...choices} />
    </Sheet>
  );
}
