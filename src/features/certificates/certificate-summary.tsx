import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCertificateArt } from '../../art/certificate-art';
import { Coin } from '../../components/coin';
import { Text } from '../../components/text';
import { COLORS, RADII, SPACING } from '../../components/theme';
import type { Certificate } from '../../content/content-schema';
import { Medal } from './medal';

interface CertificateSummaryProps {
  certificate: Certificate;
  /** The medal is larger and above the text. */
  isStacked?: boolean;
}

/** A certificate's medal, title, description and cost. */
export function CertificateSummary({
  certificate,
  isStacked = false,
}: CertificateSummaryProps): ReactElement {
  const { title, description, cost, artAsset } = certificate;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View style={[styles.medalTile, { backgroundColor: getCertificateArt(artAsset).backgroundColor }]}>
        <Medal artAsset={artAsset} size={isStacked ? 150 : 84} />
      </View>
      <View style={!isStacked && styles.details}>
        <Text role="heading" variant="button">
          {title}
        </Text>
        <Text variant="caption" color={COLORS.textSecondary}>
          {description}
        </Text>
        <View accessible role="img" aria-label={`Cost: ${cost} coins`} style={styles.cost}>
          <Coin size={22} />
          <Text variant="label">{cost}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flexGrow: 1, gap: SPACING.md },
  medalTile: { alignItems: 'center', padding: SPACING.xs, borderRadius: RADII.button },
  details: { flex: 1 },
  cost: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
});
