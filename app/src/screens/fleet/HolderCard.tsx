import { type Holder, type HolderKind, holderName } from '@fleet/core/contract/holders';
import { assessPapers } from '@fleet/core/verdict';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph, GlyphCircle } from '../../components/Glyph';
import { Card, Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStatusWindow } from '../../store/status-window';
import { holderCaption } from '../../utils/holder-draft';
import { HOLDER_ICONS, VERDICT_LOOK } from './looks';
import { Fact, PaperFacts } from './PaperFacts';

export const HolderCard = memo(function HolderCard({ kind, holder }: { kind: HolderKind; holder: Holder }) {
  const { t } = useTranslation('fleet');
  const { navigate } = useNavigation();
  const assessment = assessPapers(holder, useStatusWindow());
  const { verdict } = assessment;
  const { tone, icon } = VERDICT_LOOK[verdict];
  const caption = holderCaption(holder);
  return (
    <Touchable
      testID="holder-card"
      onPress={() => navigate('HolderPage', { kind, id: holder.id })}
      style={styles.fill}
    >
      <Card style={styles.fill}>
        <Row gap={12}>
          <GlyphCircle name={HOLDER_ICONS[kind]} tone={tone} />
          <Column grow gap={2}>
            <Text variant="cardTitle" numberOfLines={2}>
              {holderName(holder)}
            </Text>
            {caption !== '' && (
              <Text variant="caption" ink="muted" numberOfLines={1}>
                {caption}
              </Text>
            )}
          </Column>
          <Glyph name="chevron-right" size={12} />
        </Row>
        {tone === 'neutral' && <Fact icon={icon} text={t(`verdict.${verdict}`)} />}
        <PaperFacts assessment={assessment} missing={holder.missing} />
      </Card>
    </Touchable>
  );
});

// Two cards side by side are equally high.
const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
