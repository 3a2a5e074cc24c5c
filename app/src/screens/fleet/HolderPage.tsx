import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { refreshHolderPage, useHolder } from '../../hooks/holders';
import type { ScreenProps } from '../../navigation/routes';
import { BringBack, LinkActions } from './HolderActions';
import { HolderMenu } from './HolderMenu';
import { HolderSummary } from './HolderSummary';
import { CurrentDocuments, HolderHistory } from './LinkedDocuments';
import { kindIn } from './looks';
import { PaperworkCard } from './PaperworkCard';
import { Exemptions, MissingTypes } from './RequiredTypes';

export function HolderPage({ route: { params }, navigation }: ScreenProps<'HolderPage'>) {
  const { t } = useTranslation('fleet');
  const kind = kindIn(params.kind);
  // Once it is deleted, the page must not show "does not exist" while it slides away.
  const [removed, setRemoved] = useState(false);
  const query = useHolder(kind, removed ? undefined : params.id);

  function leave() {
    setRemoved(true);
    navigation.goBack();
  }

  return (
    <Page
      title={t(`${kind}.singular`)}
      actions={query.data && <HolderMenu kind={kind} holder={query.data} onRemoved={leave} />}
      onRefresh={refreshHolderPage}
    >
      <Loaded query={query}>
        {(holder) => (
          <>
            <HolderSummary kind={kind} holder={holder} />
            {holder.archived ? (
              <BringBack kind={kind} holder={holder} />
            ) : (
              <LinkActions kind={kind} holder={holder} />
            )}
            <MissingTypes kind={kind} holder={holder} />
            <CurrentDocuments kind={kind} holder={holder} />
            <Exemptions kind={kind} holder={holder} />
            <HolderHistory kind={kind} holder={holder} />
            <PaperworkCard kind={kind} holder={holder} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
