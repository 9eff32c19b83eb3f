import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { ProgressBar } from '../../components/progress-bar';
import { RaisedPressable } from '../../components/raised-pressable';
import { Text } from '../../components/text';
import { COLORS, SPACING } from '../../components/theme';
import type { CertificateEntry } from '../../store/selectors/certificates';
import { CertificateSummary } from './certificate-summary';
import { formatClaimDate } from './format-claim-date';

const OWNED_SURFACE = { face: COLORS.correctTint, edge: '#AEE3BF' };

interface CertificateCardProps extends CertificateEntry {
  /** The card shares its row with a second card. */
  isInGrid: boolean;
  onExchange: () => void;
  onOpen: () => void;
}

function CardAction({ certificate, status, onExchange, onOpen }: CertificateCardProps): ReactElement {
  const { title, cost } = certificate;
  switch (status.kind) {
    case 'affordable':
      return (
        <Button
          variant="gold"
          label="Exchange"
          aria-label={`Exchange ${cost} coins for ${title}`}
          onPress={onExchange}
        />
      );
    case 'unaffordable':
      return (
        <>
          <ProgressBar
            progress={(cost - status.missingCoins) / cost}
            label={`Coins saved for ${title}`}
            color={COLORS.gold}
          />
          <Button disabled size="small" label={`Need ${status.missingCoins} more coins`} />
        </>
      );
    case 'owned': {
      const ownerText = `Owned by ${status.claim.nicknameAtClaim}`;
      const dateText = formatClaimDate(status.claim);
      return (
        <RaisedPressable
          aria-label={`Open ${title}. ${ownerText}, ${dateText}`}
          colors={OWNED_SURFACE}
          faceStyle={styles.ownedFace}
          onPress={onOpen}
        >
          <Icon name="check-circle-fill" size={30} color={COLORS.correct} />
          <View style={styles.ownedText}>
            <Text variant="label" color={COLORS.correct}>
              {ownerText}
            </Text>
            <Text variant="footnote" color={COLORS.correct} maxFontSizeMultiplier={1.4}>
              {dateText}
            </Text>
          </View>
          <Icon name="caret-right-bold" size={20} color={COLORS.correct} />
        </RaisedPressable>
      );
    }
  }
}

export function CertificateCard(props: CertificateCardProps): ReactElement {
  return (
    <Card
      role="group"
      aria-label={props.certificate.title}
      style={[styles.card, props.isInGrid && styles.gridCard]}
    >
      <CertificateSummary certificate={props.certificate} isStacked={props.isInGrid} />
      <CardAction {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.md },
  gridCard: { flexBasis: '40%', flexGrow: 1 },
  ownedFace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  ownedText: { flex: 1 },
});
