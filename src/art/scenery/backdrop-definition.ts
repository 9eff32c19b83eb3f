export interface BackdropColors {
  /** The flat colour of the scenery's top 12 units. */
  skyColor: string;
  /** The flat colour of the scenery from y = 300 down. */
  groundColor: string;
  /** Has a contrast of at least 4.5:1 with white. */
  accentColor: string;
  /** True when text on skyColor must be white. */
  isDark: boolean;
}

export interface BackdropDefinition extends BackdropColors {
  /** The sky is a gradient from skyColor to this colour. */
  horizonColor: string;
  /** Elements in front of the sky, within y in [12, 300]. Landmarks stand in [150, 245]. */
  drawScenery: () => string[];
  /** Elements within y in [425, 470], to the right of TEACHER_BOUNDS. */
  drawForeground: () => string[];
}
