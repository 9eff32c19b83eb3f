import type { ReactElement } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoinBalance } from '../../components/coin-balance';
import { Header } from '../../components/header';
import { HeroHeader, useHeroLayout } from '../../components/hero';
import { IconButton } from '../../components/icon-button';
import { COLORS, CONTENT_COLUMN, MAX_CONTENT_WIDTH, SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { catalog, findUnit } from '../../content/catalog';
import { useAppSelector } from '../../store/hooks';
import { selectCoinBalance } from '../../store/selectors/profile';
import { selectCourseProgress, selectUpNext } from '../../store/selectors/progress';
import { HomeHero } from './home-hero';
import { TopicTile } from './topic-tile';
import { UnitBanner } from './unit-banner';
import { buildUnitSections } from './unit-sections';

export function HomeScreen(): ReactElement {
  const navigate = useNavigate();
  const course = useAppSelector(selectCourseProgress);
  const upNext = useAppSelector(selectUpNext);
  const coinBalance = useAppSelector(selectCoinBalance);
  const { isScrolled, scrollProps, teacherSize } = useHeroLayout();
  const columnCount = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 3 : 2;
  const upNextUnit = upNext && findUnit(upNext.topic.unitId);
  const backdropId = upNextUnit?.backdropId ?? 'meadow';

  function openTopic(topicId: string): void {
    navigate.push(`/topic/${topicId}`);
  }

  return (
    <View style={styles.screen}>
      <HeroHeader backdropId={backdropId} isScrolled={isScrolled}>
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
      </HeroHeader>
      <SectionList
        {...scrollProps}
        sections={buildUnitSections(catalog.units, course, columnCount)}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        ListHeaderComponent={
          <HomeHero
            backdropId={backdropId}
            upNext={upNext}
            teacherSize={teacherSize}
            onOpenTopic={openTopic}
          />
        }
        renderSectionHeader={({ section }) => (
          <UnitBanner unit={section.unit} starCount={section.starCount} maxStarCount={section.maxStarCount} />
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.entries.map(({ topic, starCount, lessonWatched }) => (
              <TopicTile
                key={topic.id}
                topic={topic}
                starCount={starCount}
                lessonWatched={lessonWatched}
                isUpNext={topic.id === upNext?.topic.id}
                isWide={row.entries.length === 1}
                onOpenTopic={openTopic}
              />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  row: { ...CONTENT_COLUMN, flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md },
  sectionFooter: { height: SPACING.xl },
});
