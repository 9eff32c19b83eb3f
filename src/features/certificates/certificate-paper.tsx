import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getCertificateArt } from '../../art/certificate-art';
import { MEDAL_CENTER, PAPER_SIZE } from '../../art/certificates/certificate-definition';
import { MEDAL_SIZE } from '../../art/medal-svg';
import { MotiView } from '../../components/moti-view';
import { Teacher } from '../../components/teacher';
import { CertificateWording, type CertificateWordingProps } from './certificate-wording';
import { Medal } from './medal';

const PAPER_TRANSITION = { type: 'spring', damping: 15, stiffness: 130, mass: 1 } as const;
const MEDAL_TRANSITION = { type: 'spring', damping: 10, stiffness: 150, mass: 1, delay: 350 } as const;

/** An owned certificate. On mount the paper scales in, then the medal. */
export function CertificatePaper({ certificate, claim, scale }: CertificateWordingProps): ReactElement {
  const width = PAPER_SIZE.width * scale;
  const height = PAPER_SIZE.height * scale;
  const medalPosition = {
    left: (MEDAL_CENTER.x - MEDAL_SIZE.width / 2) * scale,
    top: (MEDAL_CENTER.y - MEDAL_SIZE.height / 2) * scale,
  };
  return (
    <MotiView
      from={{ scale: 0.6, rotate: '-8deg' }}
      animate={{ scale: 1, rotate: '0deg' }}
      transition={PAPER_TRANSITION}
      style={{ width, height, borderRadius: 24 * scale, boxShadow: '0 10px 24px rgba(34, 38, 75, 0.22)' }}
    >
      <View aria-hidden>
        <SvgXml xml={getCertificateArt(certificate.artAsset).paperSvg} width={width} height={height} />
      </View>
      <MotiView
        from={{ scale: 0, rotate: '-40deg' }}
        animate={{ scale: 1, rotate: '0deg' }}
        transition={MEDAL_TRANSITION}
        style={{ position: 'absolute', ...medalPosition }}
      >
        <Medal artAsset={certificate.artAsset} size={MEDAL_SIZE.width * scale} />
      </MotiView>
      <CertificateWording certificate={certificate} claim={claim} scale={scale} />
      <View style={{ position: 'absolute', left: 200 * scale, top: 402 * scale }}>
        <Teacher pose="cheer" size={102 * scale} />
      </View>
    </MotiView>
  );
}
