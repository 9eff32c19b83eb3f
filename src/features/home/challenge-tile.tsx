import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { COLORS } from '../../components/theme';
import type { Unit } from '../../content/content-schema';
import { TILE_SIZE } from '../../content/topic-media';
import { CHALLENGE_SET_SIZE, findMedal } from '../../domain/challenge';
import { useAppSelector } from '../../store/hooks';
import { selectBestChallengeScore } from '../../store/selectors/challenge';
import { selectUnfinishedSet } from '../../store/selectors/practice';
import { AwardPicture } from '../challenge/award-picture';
import { formatChallengeTitle, formatMedal } from '../challenge/challenge-text';
import { Tile } from './tile';

interface ChallengeTileProps {
  unit: Unit;
  isWide: boolean;
  onPress: () => void;
}

export function ChallengeTile({ unit, isWide, onPress }: ChallengeTileProps): ReactElement {
  const medal = useAppSelector((state) => findMedal(selectBestChallengeScore(state, unit.id) ?? 0));
  const isInProgress = useAppSelector(
    (state) => selectUnfinishedSet(state, { kind: 'challenge', unitId: unit.id }) !== undefined,
  );
  const statusTexts = compact([isInProgress && 'Keep going', medal && formatMedal(medal)]);
  const picture = (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <AwardPicture award={medal ?? 'trophy'} size="90%" />
      </View>
    </View>
  );
  return (
    <Tile
      title="Challenge"
      accessibleName={[formatChallengeTitle(unit), ...statusTexts].join(', ')}
      picture={picture}
      isWide={isWide}
      onPress={onPress}
    >
      <Text
        variant="caption"
        color={isInProgress ? COLORS.primary : COLORS.textSecondary}
        maxFontSizeMultiplier={1.3}
      >
        {statusTexts[0] ?? `${CHALLENGE_SET_SIZE} puzzles`}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: TILE_SIZE.width / TILE_SIZE.height,
    borderRadius: 14,
    backgroundColor: COLORS.goldTint,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
