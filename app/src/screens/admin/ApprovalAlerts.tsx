import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { centredTo } from '../../components/Page';
import { useApprovalPushes } from '../../hooks/approval-pushes';
import { useCan } from '../../hooks/session';
import { devicePushGateway } from '../../services/push/device-gateway';
import { dismissPagePush, usePagePush } from '../../store/page-push';
import { MAX_WIDTH } from '../../theme/sizes';

function AdminAlerts() {
  const { t } = useTranslation('accounts');
  const { t: common } = useTranslation();
  const navigation = useNavigation();
  const [gateway] = useState(() => devicePushGateway(t('devices.channel')));
  const openDevices = useCallback(() => {
    dismissPagePush();
    // A fresh page, even over one that is open, starts on the devices that are waiting.
    navigation.dispatch(StackActions.push('Devices'));
  }, [navigation]);
  useApprovalPushes(gateway, openDevices);

  const { shown } = usePagePush();
  if (!shown) return null;
  return (
    <View style={[centredTo(MAX_WIDTH.signIn), { position: 'absolute', top: 8 }]}>
      <Notice
        icon="bell"
        title={shown.title}
        message={shown.body}
        action={
          <Row gap={0}>
            <Button small label={t('devices.review')} onPress={shown.tap} />
            <IconButton icon="times" label={common('close')} onPress={dismissPagePush} />
          </Row>
        }
      />
    </View>
  );
}

export const ApprovalAlerts = () => (useCan('admin') ? <AdminAlerts /> : null);
