import type { ReactElement } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroHeader, useHeroLayout } from '../../components/hero';
import { COLORS, MAX_CONTENT_WIDTH, SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { catalog, findUnit } from '../../content/catalog';
import { useAppSelector } from '../../store/hooks';
import { selectUpNext } from '../../store/selectors/progress';
import { HomeHeader } from './home-header';
import { HomeIntro } from './home-intro';
import { TileRow } from './tile-row';
import { UnitBanner } from './unit-banner';
import { buildUnitSections } from './unit-sections';

export function HomeScreen(): ReactElement {
  const navigate = useNavigate();
  const upNextUnitId = useAppSelector((state) => selectUpNext(state)?.topic.unitId);
  const { isScrolled, scrollProps, teacherSize } = useHeroLayout();
  const columnCount = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 3 : 2;
  const backdropId = findUnit(upNextUnitId ?? '')?.backdropId ?? 'meadow';

  return (
    <View style={styles.screen}>
      <HeroHeader backdropId={backdropId} isScrolled={isScrolled}>
        <HomeHeader />
      </HeroHeader>
      {/* The default window covers the whole course. Its rows mount in small batches after launch, and not during a scroll. */}
      <SectionList
        {...scrollProps}
        sections={buildUnitSections(catalog.units, catalog.topics, columnCount)}
        stickySectionHeadersEnabled={false}
        initialNumToRender={7}
        maxToRenderPerBatch={3}
        ListHeaderComponent={
          <HomeIntro backdropId={backdropId} teacherSize={teacherSize} isScrolled={isScrolled} />
        }
        renderSectionHeader={({ section }) => (
          <UnitBanner unit={section.unit} maxStarCount={section.maxStarCount} />
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item: row, section }) => (
          <TileRow unit={section.unit} entries={row.entries} onOpen={navigate.push} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  sectionFooter: { height: SPACING.xl },
});
