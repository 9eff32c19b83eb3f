import type { ReactElement } from 'react';

import { CoinBalance } from '../../components/coin-balance';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { COLORS } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { useAppSelector } from '../../store/hooks';
import { selectCoinBalance } from '../../store/selectors/profile';

export function HomeHeader(): ReactElement {
  const navigate = useNavigate();
  const coinBalance = useAppSelector(selectCoinBalance);
  return (
    <Header
      left={<CoinBalance coinBalance={coinBalance} />}
      right={
        <>
          <IconButton
            icon="medal-fill"
            label="Certificates"
            iconColor={COLORS.primary}
            onPress={() => navigate.push('/certificates')}
          />
          <IconButton
            icon="lock-key-fill"
            label="Parents"
            iconColor={COLORS.textSecondary}
            onPress={() => navigate.push('/parent')}
          />
        </>
      }
    />
  );
}
