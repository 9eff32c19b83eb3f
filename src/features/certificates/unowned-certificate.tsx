import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getCertificateArt } from '../../art/certificate-art';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import type { Certificate } from '../../content/content-schema';
import { Medal } from './medal';

interface UnownedCertificateProps {
  certificate: Certificate;
  onClose: () => void;
}

export function UnownedCertificate({ certificate, onClose }: UnownedCertificateProps): ReactElement {
  return (
    <Screen
      backgroundColor={getCertificateArt(certificate.artAsset).backgroundColor}
      contentStyle={styles.content}
      footer={<Button icon="medal-fill" label="See certificates" onPress={onClose} />}
    >
      <Medal artAsset={certificate.artAsset} size={200} />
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
