import { useTranslation } from 'react-i18next';
import type { Attachments } from '../../hooks/useAttachments';
import { spellLimits } from '../../utils/file-text';
import { FieldFrame } from '../Field';
import { Column } from '../Layout';
import { DateOffers, type FormDates } from './DateOffers';
import { HeldRow } from './PickedRows';
import { SourceButtons } from './SourceButtons';
import { StoredRow } from './StoredRow';

/** A form's files: those that its document has, those that wait for Save, and the ways to add more. */
export function AttachmentField({ attachments, ...form }: FormDates & { attachments: Attachments }) {
  const { t } = useTranslation('files');
  return (
    <FieldFrame label={t('label')} hint={t('hint', spellLimits())}>
      <Column gap={8}>
        {attachments.saved.map((file) => (
          <StoredRow key={file.id} file={file}>
            <DateOffers file={file} {...form} />
          </StoredRow>
        ))}
        {attachments.picked.map((attachment) => (
          <HeldRow
            key={attachment.key}
            attachment={attachment}
            onRemove={() => attachments.remove(attachment.key)}
          >
            {!attachment.fault && <DateOffers file={attachment.file} {...form} />}
          </HeldRow>
        ))}
        <SourceButtons onPicked={attachments.add} />
      </Column>
    </FieldFrame>
  );
}
