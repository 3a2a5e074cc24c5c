import { organisationFields } from '@fleet/core/contract/organisation';
import { founderFields } from '@fleet/core/contract/sessions';
import { useTranslation } from 'react-i18next';
import { EmailInput, PasswordInput } from '../../components/accounts/CredentialFields';
import { EntryFrame } from '../../components/accounts/EntryFrame';
import { SubmitRow } from '../../components/accounts/SubmitRow';
import { FormText } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { submitter, useCheckedForm } from '../../hooks/forms';
import { foundOrganisation, useEntryOptions } from '../../hooks/sign-in';
import type { ScreenProps } from '../../navigation/routes';
import { deviceTimeZone } from '../../services/this-device';
import { BackToSignIn } from './BackToSignIn';

const setUpFields = organisationFields.pick({ name: true }).extend({ admin: founderFields });

export function SetUpPage({ route }: ScreenProps<'SetUp'>) {
  const { t } = useTranslation('accounts');
  const setupToken = route.params?.token;
  const needsLink = useEntryOptions().data?.openSignUp === false && !setupToken;
  const timeZone = deviceTimeZone();
  const form = useCheckedForm(setUpFields, { name: '', admin: { name: '', email: '', password: '' } });
  const { control } = form;
  const submit = submitter(form, (values) => foundOrganisation({ ...values, timeZone, setupToken }));
  return (
    <EntryFrame title={t('setUp.title')}>
      {needsLink ? (
        <Notice message={t('setUp.needsLink')} />
      ) : (
        <>
          <FormText
            control={control}
            name="name"
            label={t('setUp.organisation')}
            hint={t('setUp.zone', { zone: timeZone })}
            autoComplete="organization"
          />
          <FormText control={control} name="admin.name" label={t('setUp.name')} autoComplete="name" />
          <EmailInput control={control} name="admin.email" />
          <PasswordInput control={control} name="admin.password" isNew onSubmitEditing={submit} />
          <SubmitRow control={control} label={t('setUp.submit')} onPress={submit} />
        </>
      )}
      <BackToSignIn />
    </EntryFrame>
  );
}
