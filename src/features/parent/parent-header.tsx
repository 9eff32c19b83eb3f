import type { ReactElement, ReactNode } from 'react';

import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { COLORS } from '../../components/theme';

interface ParentHeaderProps {
  title: string;
  subtitle?: string;
  right?: ReactNode;
  onBack: () => void;
}

export function ParentHeader({ title, subtitle, right, onBack }: ParentHeaderProps): ReactElement {
  return (
    <Header
      title={title}
      left={<IconButton icon="arrow-left-bold" label="Back" onPress={onBack} />}
      right={right}
    >
      {subtitle !== undefined && (
        <Text variant="footnote" color={COLORS.textSecondary} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      )}
    </Header>
  );
}
