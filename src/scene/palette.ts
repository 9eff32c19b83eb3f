/** Colours of pictures. Every `main` tone has a contrast of at least 4.5:1 on white. */
export const TONES = {
  blue: { main: '#1769D1', bright: '#4DB1FF', tint: '#DFF0FF' },
  pink: { main: '#C9356E', bright: '#FF8FB1', tint: '#FFE4EC' },
  green: { main: '#12834A', bright: '#5CCB7F', tint: '#DFF7E6' },
  purple: { main: '#5B4BE0', bright: '#A497FF', tint: '#ECE9FF' },
  orange: { main: '#B85400', bright: '#FF9F45', tint: '#FFEAD5' },
  red: { main: '#B3302A', bright: '#F2594F', tint: '#FFE7E3' },
  yellow: { main: '#8F6400', bright: '#FFC431', tint: '#FFE9A8' },
  grey: { main: '#5F6587', bright: '#C5C9DD', tint: '#F1F2F8' },
} as const;

export type Tone = keyof typeof TONES;

export const INK = '#22264B';
export const WHITE = '#FFFFFF';
