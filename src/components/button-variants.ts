import { CARD_SURFACE, type SurfaceColors } from './raised-pressable';
import { COLORS } from './theme';

export type ButtonVariant = 'primary' | 'gold' | 'secondary' | 'tint' | 'danger';

interface ButtonColors extends SurfaceColors {
  content: string;
}

export const BUTTON_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { face: COLORS.primary, edge: COLORS.primaryEdge, content: COLORS.textOnPrimary },
  gold: { face: COLORS.gold, edge: COLORS.goldEdge, content: COLORS.textOnGold },
  secondary: { ...CARD_SURFACE, content: COLORS.primary },
  tint: { face: COLORS.primaryTint, edge: COLORS.primaryTintEdge, content: COLORS.primary },
  danger: { face: COLORS.wrong, edge: COLORS.wrongEdge, content: COLORS.textOnPrimary },
  disabled: { face: COLORS.disabled, edge: COLORS.disabled, content: COLORS.textSecondary },
};
