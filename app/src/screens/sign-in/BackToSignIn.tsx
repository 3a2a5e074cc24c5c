import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function BackToSignIn() {
  const { t } = useTranslation('accounts');
  const { dispatch } = useNavigation();
  return (
    <Button variant="link" label={t('signIn.back')} onPress={() => dispatch(StackActions.popTo('SignIn'))} />
  );
}
