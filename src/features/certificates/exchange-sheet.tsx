import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { BORDER_WIDTH, COLORS, RADII, SPACING } from '../../components/theme';
import type { Certificate } from '../../content/content-schema';
import { CertificateSummary } from './certificate-summary';
import { FittedText } from './fitted-text';

/** The values at the time the sheet opened. They stay constant while it fades out after the exchange. */
export interface ExchangeOffer {
  certificate: Certificate;
  nickname: string;
  coinBalance: number;
}

interface ExchangeSheetProps {
  offer: ExchangeOffer;
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ExchangeSheet({ offer, isVisible, onConfirm, onClose }: ExchangeSheetProps): ReactElement {
  const { certificate, nickname, coinBalance } = offer;
  const footer = (
    <>
      <Button variant="gold" icon="check-bold" label="Yes, exchange" onPress={onConfirm} />
      <Button variant="secondary" label="Not now" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={`Exchange ${certificate.cost} coins?`}
      onClose={onClose}
      footer={footer}
    >
      <CertificateSummary certificate={certificate} />
      <View style={styles.namePreview}>
        <Text variant="caption" color={COLORS.textSecondary} align="center">
          The name on it will be
        </Text>
        <FittedText variant="title">{nickname}</FittedText>
      </View>
      <Text variant="caption" color={COLORS.textSecondary} align="center">
        You will have {coinBalance - certificate.cost} coins left.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  namePreview: {
    padding: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.gold,
    backgroundColor: COLORS.background,
  },
});
