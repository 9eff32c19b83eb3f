import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HeroHeader, useHeroLayout } from '../../components/hero';
import { COLORS } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { catalog, findUnit } from '../../content/catalog';
import { useAppSelector } from '../../store/hooks';
import { selectUpNext } from '../../store/selectors/progress';
import { HomeHeader } from './home-header';
import { HomeIntro } from './home-intro';
import { UnitList } from './unit-list';

export function HomeScreen(): ReactElement {
  const navigate = useNavigate();
  const upNextUnitId = useAppSelector((state) => selectUpNext(state)?.topic.unitId);
  const { isScrolled, scrollProps, teacherSize } = useHeroLayout();
  const backdropId = findUnit(upNextUnitId ?? '')?.backdropId ?? 'meadow';

  return (
    <View style={styles.screen}>
      <HeroHeader backdropId={backdropId} isScrolled={isScrolled}>
        <HomeHeader />
      </HeroHeader>
      <ScrollView {...scrollProps}>
        <HomeIntro backdropId={backdropId} teacherSize={teacherSize} isScrolled={isScrolled} />
        <UnitList units={catalog.units} onOpen={navigate.push} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
