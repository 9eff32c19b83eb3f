export const PAPER_SIZE = { width: 340, height: 550 } as const;
/** Where the medal is centred on the paper. */
export const MEDAL_CENTER = { x: PAPER_SIZE.width / 2, y: 116 } as const;

export interface CertificateColors {
  /** The screen around the paper. */
  backgroundColor: string;
  /** The paper under the text. The three text colours have a contrast of at least 4.5:1 with it. */
  paperColor: string;
  titleColor: string;
  textColor: string;
  secondaryTextColor: string;
}

export interface CertificateDefinition extends CertificateColors {
  /** Elements within MEDAL_SIZE, centred on (0, 0). */
  drawMedal: () => string[];
  /** Elements within PAPER_SIZE. Text covers x in [36, 304] for y in [200, 385], and x in [44, 200] to y = 465. */
  drawPaper: () => string[];
}
