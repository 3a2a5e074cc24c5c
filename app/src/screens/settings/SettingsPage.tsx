import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Segments } from '../../components/Chip';
import { Card, SectionLabel } from '../../components/Layout';
import { ListRow, MenuGroup, SwitchRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useBiometricLogin, useLocationConsent, useSignOut } from '../../hooks/own-account';
import { useOnline, useOrganisation, useSignedInUser } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/routes';
import { chooseScheme, useAppearance } from '../../store/appearance';
import { ErasureSheet } from './ErasureSheet';

const SCHEMES = ['dark', 'light'] as const;

export function SettingsPage({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('accounts');
  const { t: common } = useTranslation();
  const [user, organisation, online] = [useSignedInUser(), useOrganisation(), useOnline()];
  const [biometrics, location, signOut] = [useBiometricLogin(), useLocationConsent(), useSignOut()];
  const { scheme } = useAppearance();
  const [erasing, setErasing] = useState(false);

  return (
    <Page title={common('settings')}>
      <ListRow icon="user" tone="primary" title={user.name} subtitle={user.email}>
        <Text variant="caption" ink="muted">
          {organisation.name}
        </Text>
      </ListRow>

      <SectionLabel>{t('settings.appearance')}</SectionLabel>
      <Segments
        options={SCHEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={scheme}
        onChange={chooseScheme}
      />

      <SectionLabel>{t('settings.security')}</SectionLabel>
      <Card>
        <SwitchRow
          label={t('settings.biometric')}
          hint={t(biometrics.available ? 'settings.biometricHint' : 'settings.biometricUnavailable')}
          value={biometrics.enabled}
          disabled={!online || biometrics.change.isPending || !(biometrics.available || biometrics.enabled)}
          onChange={(enabled) => biometrics.change.run(enabled)}
        />
        <SwitchRow
          label={t('settings.location')}
          hint={t(location.allowed ? 'settings.locationOn' : 'settings.locationOff')}
          value={location.allowed}
          onChange={() => location.change.run()}
        />
      </Card>

      <SectionLabel>{t('settings.account')}</SectionLabel>
      <MenuGroup>
        <ListRow
          look="bare"
          icon="key"
          title={t('settings.changePassword')}
          disabled={!online}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <ListRow
          look="bare"
          icon="trash-alt"
          tone="danger"
          title={t('settings.erase')}
          disabled={!online}
          onPress={() => setErasing(true)}
        />
      </MenuGroup>
      <Button
        variant="outline"
        icon="sign-out-alt"
        label={t('settings.signOut')}
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      {erasing && <ErasureSheet onClose={() => setErasing(false)} />}
    </Page>
  );
}
