import { FILE_KINDS } from '@fleet/core/uploads';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { PictureView } from '../../components/files/PictureView';
import { PreviewFrame } from '../../components/files/PreviewFrame';
import { Notice } from '../../components/Notice';
import { centredTo, Page } from '../../components/Page';
import { EmptyCard, Loaded, RetryNotice, Spinner } from '../../components/States';
import { Text } from '../../components/Text';
import { useFileView, useSaveOriginal, type ViewedFile } from '../../hooks/files';
import type { ScreenProps } from '../../navigation/routes';
import { SAVING } from '../../services/save-file';
import { MAX_WIDTH } from '../../theme/sizes';

const SAVING_ICON = SAVING === 'download' ? 'download' : 'share-square';

const Inset = ({ children }: { children: ReactNode }) => (
  <View style={[centredTo(MAX_WIDTH.list), { paddingBottom: 4 }]}>{children}</View>
);

function ReadyPreview({ view: { file, parts }, onRetry }: { view: ViewedFile; onRetry(): Promise<unknown> }) {
  const { t } = useTranslation('files');
  const [shown, setShown] = useState(0);
  // By address, so that a fresh link clears the failure of an expired one.
  const [failedUrl, setFailedUrl] = useState<string>();
  const { family } = FILE_KINDS[file.kind];
  const part = parts[shown];
  const Frame = family === 'picture' ? PictureView : PreviewFrame;

  if (part && part.url === failedUrl) {
    return (
      <Inset>
        <RetryNotice error={undefined} onRetry={() => onRetry().then(() => setFailedUrl(undefined))} />
      </Inset>
    );
  }
  return (
    <>
      <Inset>
        {family === 'excel' && (
          <ChipStrip>
            {parts.map(({ name }, index) => (
              <Chip
                key={index}
                label={name ?? ''}
                selected={index === shown}
                onPress={() => setShown(index)}
              />
            ))}
          </ChipStrip>
        )}
        {part?.cutShort && (
          <Notice message={t(family === 'excel' ? 'viewer.sheetCutShort' : 'viewer.textCutShort')} />
        )}
      </Inset>
      {part && <Frame url={part.url} title={file.fileName} onFailure={() => setFailedUrl(part.url)} />}
    </>
  );
}

export function FileViewer({ route }: ScreenProps<'FileViewer'>) {
  const { t } = useTranslation('files');
  const query = useFileView(route.params.fileId);
  const saving = useSaveOriginal();
  const view = query.data;
  const save = {
    icon: SAVING_ICON,
    label: t(SAVING),
    writes: true,
    onPress: () => view && saving.mutate(view.file),
  } as const;

  const withoutPreview = ({ state }: ViewedFile) =>
    state === 'locked' || state === 'unavailable' ? (
      <EmptyCard
        icon={state === 'locked' ? 'lock' : 'eye-slash'}
        title={t(`viewer.${state}`)}
        message={t(`viewer.${state}Detail`)}
      >
        <Button {...save} busy={saving.isPending} />
      </EmptyCard>
    ) : (
      <>
        <Spinner />
        <Text ink="muted" centred>
          {t('viewer.pending')}
        </Text>
      </>
    );

  const isReady = view?.state === 'ready' && !query.error;
  return (
    <Page
      width="list"
      scroll={!isReady}
      title={
        <Text variant="cardTitle" role="heading" aria-level={1} numberOfLines={2}>
          {view?.file.fileName ?? t('viewer.title')}
        </Text>
      }
      actions={view && <IconButton {...save} disabled={saving.isPending} />}
    >
      {isReady ? (
        <ReadyPreview view={view} onRetry={query.refetch} />
      ) : (
        <Loaded query={{ ...query, data: query.error ? undefined : view }}>{withoutPreview}</Loaded>
      )}
    </Page>
  );
}
