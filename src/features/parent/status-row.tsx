import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../components/icon';
import { SPACING } from '../../components/theme';
import type { Tone } from '../../scene/palette';
import { IconBadge } from './icon-badge';
import { RowText } from './row-text';

export interface StatusRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

export function StatusRow({ icon, tone, title, description }: StatusRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} size={44} />
      <RowText title={title} description={description} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
