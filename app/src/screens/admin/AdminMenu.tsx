import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Tag } from '../../components/Chip';
import { SectionLabel } from '../../components/Layout';
import { ListRow, MenuGroup } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useDevicesThatAre } from '../../hooks/admin';

const SECTIONS = [
  {
    name: 'people',
    pages: [
      ['Users', 'users'],
      ['Roles', 'user-shield'],
      ['Devices', 'mobile-alt'],
    ],
  },
  {
    name: 'setUp',
    pages: [
      ['OrganisationSettings', 'building'],
      ['Catalogue', 'tags'],
      ['BrandColours', 'palette'],
    ],
  },
  {
    name: 'logs',
    pages: [
      ['LoginLog', 'sign-in-alt'],
      ['EmailLog', 'envelope'],
    ],
  },
] as const;

export function AdminMenu() {
  const { t } = useTranslation('accounts');
  const { t: common } = useTranslation();
  const { navigate } = useNavigation();
  const count = useDevicesThatAre('pending').data?.length ?? 0;
  const waiting = count > 0 ? <Tag tone="warning" label={t('menu.waiting', { count })} /> : undefined;
  return (
    <Page
      title={common('tabs.Admin')}
      actions={<IconButton icon="cog" label={common('settings')} onPress={() => navigate('Settings')} />}
    >
      {SECTIONS.map(({ name, pages }) => (
        <Fragment key={name}>
          <SectionLabel>{t(`menu.${name}`)}</SectionLabel>
          <MenuGroup>
            {pages.map(([page, icon]) => (
              <ListRow
                key={page}
                look="bare"
                icon={icon}
                title={t(`menu.${page}`)}
                trailing={page === 'Devices' ? waiting : undefined}
                onPress={() => navigate(page)}
              />
            ))}
          </MenuGroup>
        </Fragment>
      ))}
    </Page>
  );
}
