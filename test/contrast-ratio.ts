function getRelativeLuminance(color: string) {
  const [red, green, blue] = Array.from(Buffer.from(color.slice(1), 'hex'), (byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two "#RRGGBB" colours. */
export function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
