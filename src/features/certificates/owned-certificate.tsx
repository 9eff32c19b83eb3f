import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getCertificateArt } from '../../art/certificate-art';
import { PAPER_SIZE } from '../../art/certificates/certificate-definition';
import { Confetti } from '../../components/confetti';
import { useFeedback } from '../../components/feedback';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';
import type { Certificate } from '../../content/content-schema';
import type { CertificateClaim } from '../../domain/records';
import { CertificatePaper } from './certificate-paper';

/** The header and the padding below the paper. */
const RESERVED_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm + SPACING.lg;

/** Returns the largest scale at which the whole paper is visible. */
function usePaperScale(): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  return Math.min(availableWidth / PAPER_SIZE.width, availableHeight / PAPER_SIZE.height);
}

interface OwnedCertificateProps {
  certificate: Certificate;
  claim: CertificateClaim;
  onClose: () => void;
}

export function OwnedCertificate({ certificate, claim, onClose }: OwnedCertificateProps): ReactElement {
  const scale = usePaperScale();
  const playFeedback = useFeedback();
  const playRevealFeedback = useEffectEvent(() => playFeedback('certificate'));
  useEffect(() => playRevealFeedback(), []);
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
