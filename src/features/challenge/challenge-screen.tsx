import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { HeroScreen, useIsHeroCompact } from '../../components/hero-screen';
import { MediaFailure } from '../../components/media-failure';
import { NotFoundScreen } from '../../components/not-found-screen';
import { Text } from '../../components/text';
import { COLORS } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { findUnit } from '../../content/catalog';
import type { Unit } from '../../content/content-schema';
import { CHALLENGE_SET_SIZE, findMedal } from '../../domain/challenge';
import type { SetScope } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectBestChallengeScore } from '../../store/selectors/challenge';
import { selectFinishedSet, selectUnfinishedSet } from '../../store/selectors/practice';
import { formatSetPosition } from '../practice/format-set-position';
import { useSetLauncher } from '../practice/use-set-launcher';
import { formatChallengeTitle, getIntroMessage } from './challenge-text';
import { MedalRow } from './medal-row';

export function ChallengeScreen(): ReactElement {
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const unit = findUnit(unitId);
  return unit ? <ChallengeDetails unit={unit} /> : <NotFoundScreen />;
}

function ChallengeDetails({ unit }: { unit: Unit }): ReactElement {
  const scope: SetScope = { kind: 'challenge', unitId: unit.id };
  const navigate = useNavigate();
  const isCompact = useIsHeroCompact();
  const bestScore = useAppSelector((state) => selectBestChallengeScore(state, unit.id));
  const unfinishedSet = useAppSelector((state) => selectUnfinishedSet(state, scope));
  const finishedSet = useAppSelector((state) => selectFinishedSet(state, scope));
  const { hasFailed, launchSet } = useSetLauncher(scope, () => navigate.push('/practice'));
  const buttonProps = unfinishedSet
    ? { label: 'Continue', badge: formatSetPosition(unfinishedSet) }
    : { label: bestScore === undefined ? 'Start challenge' : 'Play again', icon: 'play-fill' as const };

  const answersButton = finishedSet && (
    <Button
      label="Last answers"
      icon="list-checks-bold"
      variant="secondary"
      size="small"
      onPress={() => navigate.push(`/challenge-answers/${unit.id}`)}
    />
  );
  const footer = hasFailed ? (
    <MediaFailure layout="inline" onRetry={launchSet} />
  ) : (
    <Button {...buttonProps} onPress={launchSet} />
  );

  return (
    <HeroScreen
      backdropId={unit.backdropId}
      pose={findMedal(bestScore ?? 0) ? 'cheer' : 'wave'}
      message={getIntroMessage(bestScore, unfinishedSet !== undefined)}
      onBack={() => navigate.goBack()}
      headerRight={answersButton}
      footer={footer}
    >
      <View>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {formatChallengeTitle(unit)}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color={COLORS.textSecondary}>
          {`${CHALLENGE_SET_SIZE} puzzles, no hints, no timer. You see your score at the end.`}
        </Text>
      </View>
      <MedalRow bestScore={bestScore ?? 0} />
    </HeroScreen>
  );
}
