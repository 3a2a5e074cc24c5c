import type { DocumentFile } from '@fleet/core/contract/files';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/session';
import { checkInTurn, toAttachments } from '../../hooks/useAttachments';
import type { PickedFile } from '../../services/picked-file';
import { startUploads, useUploads } from '../../store/uploads';
import { Column } from '../Layout';
import { Text } from '../Text';
import { UploadRow } from './PickedRows';
import { SourceButtons } from './SourceButtons';
import { StoredRow } from './StoredRow';

/** A document's files, then those on their way or turned away. Files added here upload at once. */
export function DocumentFiles({ documentId, files }: { documentId: string; files: DocumentFile[] }) {
  const { t } = useTranslation('files');
  const canEdit = useCan('doc.edit');
  const uploads = useUploads((state) => state.uploads).filter((upload) => upload.documentId === documentId);

  function add(picked: PickedFile[]): void {
    const onTheirWay = uploads.filter(({ failure }) => !failure);
    startUploads(documentId, checkInTurn(toAttachments(picked), files.length + onTheirWay.length));
  }

  return (
    <Column gap={8}>
      {files.map((file) => (
        <StoredRow key={file.id} file={file} />
      ))}
      {uploads.map((upload) => (
        <UploadRow key={upload.key} upload={upload} />
      ))}
      {canEdit ? (
        <SourceButtons onPicked={add} />
      ) : (
        files.length === 0 && <Text ink="muted">{t('none')}</Text>
      )}
    </Column>
  );
}
