import { FILE_KINDS, kindByName } from '@fleet/core/uploads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../services/picked-file';
import { type Attachment, cancelUpload, dismissUpload, retryUpload, type Upload } from '../../store/uploads';
import { faultText, spellSize } from '../../utils/file-text';
import { Button, IconButton } from '../Button';
import { FileRow, iconOfKind } from './FileRow';

function describe({ name, uri, sizeBytes }: PickedFile, state: string) {
  const kind = kindByName(name);
  const imageUri = kind && FILE_KINDS[kind].family === 'picture' ? uri : null;
  return { name, detail: `${spellSize(sizeBytes)} · ${state}`, icon: iconOfKind(kind), imageUri };
}

interface HeldProps {
  attachment: Attachment;
  onRemove(): void;
  children?: ReactNode;
}

/** A file that waits for its form to be saved. */
export function HeldRow({ attachment: { file, fault }, onRemove, children }: HeldProps) {
  const { t } = useTranslation('files');
  return (
    <FileRow
      {...describe(file, t(fault ? 'notAttached' : 'onSave'))}
      problem={fault && faultText(fault)}
      actions={
        <IconButton
          icon="times"
          ink="muted"
          label={t('action.remove', { name: file.name })}
          onPress={onRemove}
        />
      }
    >
      {children}
    </FileRow>
  );
}

export function UploadRow({ upload: { key, file, progress, failure } }: { upload: Upload }) {
  const { t } = useTranslation('files');
  const common = useTranslation().t;
  const { name } = file;

  if (!failure) {
    const state =
      progress === undefined ? t('waiting') : t('uploading', { percent: Math.floor(progress * 100) });
    const cancel = (
      <Button
        variant="link"
        label={common('cancel')}
        aria-label={t('action.cancel', { name })}
        onPress={() => cancelUpload(key)}
        style={{ marginLeft: 8 }}
      />
    );
    return <FileRow {...describe(file, state)} progress={progress ?? 0} actions={cancel} />;
  }
  return (
    <FileRow
      {...describe(file, t('notAttached'))}
      problem={failure.reason}
      actions={
        <IconButton
          icon="times"
          ink="muted"
          label={t('action.dismiss', { name })}
          onPress={() => dismissUpload(key)}
        />
      }
    >
      {failure.canRetry && (
        <Button
          variant="outline"
          icon="redo"
          writes
          label={common('retry')}
          aria-label={t('action.retry', { name })}
          onPress={() => retryUpload(key)}
        />
      )}
    </FileRow>
  );
}
