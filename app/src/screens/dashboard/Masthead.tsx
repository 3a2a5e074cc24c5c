import { spellDate } from '@fleet/core/calendar';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Wordmark } from '../../components/Wordmark';
import { useOrganisation, useSignedInUser } from '../../hooks/session';
import { useStatusWindow } from '../../store/status-window';
import { themedStyles } from '../../theme';
import { TOUCH } from '../../theme/sizes';

/** With the organisation's day, on which every count depends and which need not be the phone's. */
export function Masthead() {
  const { name } = useOrganisation();
  const { today } = useStatusWindow();
  return (
    <>
      <Wordmark />
      <Row gap={0}>
        <Text variant="caption" ink="muted" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" ink="muted" style={useStyles().day}>
          {` · ${spellDate(today)}`}
        </Text>
      </Row>
    </>
  );
}

export function SettingsAvatar() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [initial = ''] = useSignedInUser().name;
  return (
    <Touchable aria-label={t('settings')} onPress={() => navigate('Settings')} style={useStyles().avatar}>
      <Text variant="cardTitle" ink="onFill" maxFontSizeMultiplier={1.4}>
        {initial.toUpperCase()}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ primary }) => ({
  day: { flexShrink: 0 },
  avatar: {
    alignItems: 'center',
    marginLeft: 12,
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: primary.ink,
    backgroundColor: primary.fill,
  },
}));
