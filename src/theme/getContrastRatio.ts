function getLinearChannel(colour: string, offset: number): number {
  const channel = parseInt(colour.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(colour: string): number {
  return (
    0.2126 * getLinearChannel(colour, 1) +
    0.7152 * getLinearChannel(colour, 3) +
    0.0722 * getLinearChannel(colour, 5)
  );
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(firstColour: string, secondColour: string): number {
  const luminances = [getRelativeLuminance(firstColour), getRelativeLuminance(secondColour)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
