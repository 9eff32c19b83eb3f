import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { CoinBalance } from '../../components/coin-balance';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { isChallenge } from '../../domain/practice-set';
import type { PracticeSet } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectCoinBalance } from '../../store/selectors/profile';
import { ProgressPills } from './progress-pills';
import { COIN_ARRIVAL_MS } from './result/coin-flight';

interface SetHeaderProps {
  set: PracticeSet;
  balanceRef: Ref<View>;
  onExit: () => void;
}

export function SetHeader({ set, balanceRef, onExit }: SetHeaderProps): ReactElement {
  const coinBalance = useAppSelector(selectCoinBalance);
  const isInChallenge = isChallenge(set);
  return (
    <Header
      left={
        <IconButton
          icon="x-bold"
          label={isInChallenge ? 'Close challenge' : 'Close practice'}
          onPress={onExit}
        />
      }
      right={
        !isInChallenge && (
          <View ref={balanceRef} collapsable={false}>
            <CoinBalance coinBalance={coinBalance} delayMs={COIN_ARRIVAL_MS} />
          </View>
        )
      }
    >
      <ProgressPills set={set} />
    </Header>
  );
}
