import type { ReactElement } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CoinBalance } from '../../components/coin-balance';
import { Header } from '../../components/header';
import { HeroHeader, useHeroLayout } from '../../components/hero';
import { IconButton } from '../../components/icon-button';
import { MediaFailure } from '../../components/media-failure';
import { COLORS, CONTENT_COLUMN, MAX_CONTENT_WIDTH, SPACING } from '../../components/theme';
import { useNavigate } from '../../components/use-navigate';
import { catalog, findUnit } from '../../content/catalog';
import { REVIEW_SCOPE } from '../../domain/practice-set';
import { useAppSelector } from '../../store/hooks';
import { selectCoinBalance } from '../../store/selectors/profile';
import { selectCourseProgress, selectUpNext } from '../../store/selectors/progress';
import { useSetLauncher } from '../practice/use-set-launcher';
import { ReviewDoneCard } from '../review/review-done-card';
import { useReviewStatus } from '../review/use-review-status';
import { ChallengeTile } from './challenge-tile';
import { HomeHero } from './home-hero';
import { getSuggestion } from './suggestion';
import { TopicTile } from './topic-tile';
import { UnitBanner } from './unit-banner';
import { buildUnitSections } from './unit-sections';

export function HomeScreen(): ReactElement {
  const navigate = useNavigate();
  const course = useAppSelector(selectCourseProgress);
  const upNext = useAppSelector(selectUpNext);
  const review = useReviewStatus();
  const { hasFailed: hasReviewFailed, launchSet: openReview } = useSetLauncher(REVIEW_SCOPE, () =>
    navigate.push('/practice'),
  );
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
          <>
            <HomeHero
              backdropId={backdropId}
              suggestion={getSuggestion(review, upNext, { openReview, openTopic })}
              teacherSize={teacherSize}
            />
            {hasReviewFailed && (
              <View style={styles.notice}>
                <MediaFailure layout="inline" onRetry={openReview} />
              </View>
            )}
            {review.isCompletedToday && !review.isOffered && (
              <View style={styles.notice}>
                <ReviewDoneCard isMoreDue={review.isDue} onOpenReview={openReview} />
              </View>
            )}
          </>
        }
        renderSectionHeader={({ section }) => (
          <UnitBanner unit={section.unit} starCount={section.starCount} maxStarCount={section.maxStarCount} />
        )}
        renderSectionFooter={() => <View style={styles.sectionFooter} />}
        renderItem={({ item: row, section }) => (
          <View style={styles.row}>
            {row.entries.map((entry) =>
              entry === 'challenge' ? (
                <ChallengeTile
                  key={entry}
                  unit={section.unit}
                  isWide={row.entries.length === 1}
                  onPress={() => navigate.push(`/challenge/${section.unit.id}`)}
                />
              ) : (
                <TopicTile
                  key={entry.topic.id}
                  topic={entry.topic}
                  starCount={entry.starCount}
                  lessonWatched={entry.lessonWatched}
                  isUpNext={entry.topic.id === upNext?.topic.id}
                  onOpenTopic={openTopic}
                />
              ),
            )}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  row: { ...CONTENT_COLUMN, flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md },
  notice: { ...CONTENT_COLUMN, marginTop: -SPACING.sm, paddingBottom: SPACING.lg },
  sectionFooter: { height: SPACING.xl },
});
