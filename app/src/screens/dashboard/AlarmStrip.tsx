import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenDocuments } from '../../hooks/open-documents';
import { themedStyles, usePalette } from '../../theme';
import { RADIUS } from '../../theme/sizes';
import { STATUS_LOOK } from '../../theme/status-look';

export function AlarmStrip({ expired }: { expired: number }) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { alarm } = usePalette();
  const openDocuments = useOpenDocuments();
  if (expired === 0) return null;
  return (
    <Touchable onPress={() => openDocuments({ status: 'expired' })}>
      <LinearGradient colors={alarm} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.strip}>
        <View style={styles.disc}>
          <Glyph name={STATUS_LOOK.expired.icon} ink="onFill" />
        </View>
        <Column grow gap={2}>
          <Text variant="heading" ink="onFill">
            {t('alarm.title', { count: expired })}
          </Text>
          <Text variant="caption" ink="onFill" style={styles.action}>
            {t('alarm.action')}
          </Text>
        </Column>
        <Glyph name="chevron-right" size={12} ink="onFill" />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = themedStyles(({ onFill }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${onFill}1F`,
  },
  action: { opacity: 0.85 },
}));
