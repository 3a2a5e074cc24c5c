import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROW_GAP } from '../theme/sizes';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  unsaved: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a form. It asks in place before discarding, as iOS shows no second modal beside an open one. */
export function DraftSheet({ title, unsaved, onClose, children }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={asking ? t('discard.title') : title}
      closeLabel={asking ? t('discard.cancel') : undefined}
      onClose={() => (unsaved ? setAsking(!asking) : onClose())}
    >
      <Column gap={ROW_GAP} style={asking && { display: 'none' }}>
        {children}
      </Column>
      {asking && (
        <>
          <Text ink="muted" centred>
            {t('discard.message')}
          </Text>
          <Button variant="destructive" label={t('discard.confirm')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
