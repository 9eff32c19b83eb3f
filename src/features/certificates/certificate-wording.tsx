import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { getCertificateArt } from '../../art/certificate-art';
import { Text, type TextProps } from '../../components/text';
import { COLORS, FONTS, RADII } from '../../components/theme';
import type { Certificate } from '../../content/content-schema';
import type { CertificateClaim } from '../../domain/records';
import { FittedText } from './fitted-text';
import { formatClaimDate } from './format-claim-date';

const LINE_HEIGHT_RATIO = 1.4;

export interface CertificateWordingProps {
  certificate: Certificate;
  claim: CertificateClaim;
  /** dp per unit of PAPER_SIZE. */
  scale: number;
}

/** The text on the paper. It scales with the paper and not with the system font, so it stays inside the border. */
export function CertificateWording({ certificate, claim, scale }: CertificateWordingProps): ReactElement {
  const { titleColor, textColor, secondaryTextColor } = getCertificateArt(certificate.artAsset);

  function getFontProps(fontFamily: string, fontSizeUnits: number, style?: TextStyle): TextProps {
    const fontSize = fontSizeUnits * scale;
    return {
      allowFontScaling: false,
      style: { fontFamily, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, ...style },
    };
  }

  return (
    <>
      <View style={{ position: 'absolute', top: 209 * scale, left: 38 * scale, right: 38 * scale }}>
        <FittedText
          color={secondaryTextColor}
          {...getFontProps(FONTS.black, 12.5, { textTransform: 'uppercase', letterSpacing: 1.4 * scale })}
        >
          Certificate of achievement
        </FittedText>
        <FittedText role="heading" color={titleColor} {...getFontProps(FONTS.black, 31)}>
          {certificate.title}
        </FittedText>
        <Text
          align="center"
          color={secondaryTextColor}
          {...getFontProps(FONTS.bold, 16, { marginTop: 6 * scale })}
        >
          proudly given to
        </Text>
        <FittedText color={textColor} {...getFontProps(FONTS.black, 46)}>
          {claim.nicknameAtClaim}
        </FittedText>
        <View
          style={{
            height: 3 * scale,
            marginHorizontal: 30 * scale,
            marginBottom: 6 * scale,
            borderRadius: RADII.round,
            backgroundColor: COLORS.gold,
          }}
        />
        <FittedText color={secondaryTextColor} {...getFontProps(FONTS.bold, 16)}>
          {certificate.description}
        </FittedText>
      </View>
      <View style={{ position: 'absolute', top: 422 * scale, left: 44 * scale }}>
        <Text color={textColor} {...getFontProps(FONTS.black, 16)}>
          {formatClaimDate(claim)}
        </Text>
        <Text color={secondaryTextColor} {...getFontProps(FONTS.bold, 15)}>
          Miss Maple, teacher
        </Text>
      </View>
    </>
  );
}
