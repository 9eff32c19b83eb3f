import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getCertificateArt } from '../../art/certificate-art';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import type { Certificate } from '../../content/content-schema';
import { Medal } from './medal';

const MEDAL_HEIGHT_FRACTION = 0.33;

interface UnownedCertificateProps {
  certificate: Certificate;
  onClose: () => void;
}

export function UnownedCertificate({ certificate, onClose }: UnownedCertificateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Screen
      backgroundColor={getCertificateArt(certificate.artAsset).backgroundColor}
      contentStyle={styles.content}
      footer={<Button icon="medal-fill" label="See certificates" onPress={onClose} />}
    >
      <Medal artAsset={certificate.artAsset} size={Math.round(MEDAL_HEIGHT_FRACTION * height)} />
      <Text role="heading" variant="title" align="center">
        Not yours yet
      </Text>
      <Text align="center">
        {certificate.title} costs {certificate.cost} coins.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
