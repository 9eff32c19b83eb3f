import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getCertificateArt } from '../../art/certificate-art';
import { PAPER_SIZE } from '../../art/certificates/certificate-definition';
import { Confetti } from '../../components/confetti';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';
import { useInitialFeedback } from '../../components/use-initial-feedback';
import { useSafeAreaDimensions } from '../../components/use-safe-area-dimensions';
import type { Certificate } from '../../content/content-schema';
import type { CertificateClaim } from '../../domain/records';
import { CertificatePaper } from './certificate-paper';

/** The header and the padding below the paper. */
const RESERVED_HEIGHT = HEADER_HEIGHT + SPACING.lg;

/** Returns the largest scale at which the whole paper is visible. */
function usePaperScale(): number {
  const { width, height } = useSafeAreaDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const availableHeight = height - RESERVED_HEIGHT;
  return Math.min(availableWidth / PAPER_SIZE.width, availableHeight / PAPER_SIZE.height);
}

interface OwnedCertificateProps {
  certificate: Certificate;
  claim: CertificateClaim;
  onClose: () => void;
}

export function OwnedCertificate({ certificate, claim, onClose }: OwnedCertificateProps): ReactElement {
  const scale = usePaperScale();
  useInitialFeedback('certificate');
  useAnnouncement(`${certificate.title} certificate, proudly given to ${claim.nicknameAtClaim}`);

  return (
    <>
      <Screen
        isScrollable={false}
        backgroundColor={getCertificateArt(certificate.artAsset).backgroundColor}
        header={<Header left={<IconButton icon="x-bold" label="Close" onPress={onClose} />} />}
        contentStyle={styles.content}
      >
        <CertificatePaper certificate={certificate} claim={claim} scale={scale} />
      </Screen>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
