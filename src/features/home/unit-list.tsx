import { chunk } from 'es-toolkit';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Deferred } from '../../components/deferred';
import { CONTENT_COLUMN, MAX_CONTENT_WIDTH, SPACING } from '../../components/theme';
import { catalog } from '../../content/catalog';
import type { Topic, Unit } from '../../content/content-schema';
import { MAX_STAR_COUNT } from '../../domain/mastery';
import { ChallengeTile } from './challenge-tile';
import { TopicTile } from './topic-tile';
import { UnitBanner } from './unit-banner';

type OpenRoute = (href: Href) => void;

/** A banner and a grid of tiles that ends with the challenge. Renders nothing for a unit without topics. */
function UnitSection({ unit, onOpen }: { unit: Unit; onOpen: OpenRoute }): ReactElement | null {
  const columnCount = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 3 : 2;
  const topics = catalog.topics.filter(({ unitId }) => unitId === unit.id);
  if (topics.length === 0) return null;
  const rows = chunk<Topic | 'challenge'>([...topics, 'challenge'], columnCount);
  return (
    <View style={styles.section}>
      <UnitBanner unit={unit} maxStarCount={topics.length * MAX_STAR_COUNT} />
      {rows.map((entries, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {entries.map((entry) =>
            entry === 'challenge' ? (
              <ChallengeTile
                key={entry}
                unit={unit}
                isWide={entries.length === 1}
                onPress={() => onOpen(`/challenge/${unit.id}`)}
              />
            ) : (
              <TopicTile key={entry.id} topic={entry} onPress={() => onOpen(`/topic/${entry.id}`)} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** Mounts one unit after another. A virtualized list would mount rows during a scroll, in renders that block taps. */
export function UnitList({ units, onOpen }: { units: Unit[]; onOpen: OpenRoute }): ReactElement | null {
  const [firstUnit, ...laterUnits] = units;
  if (!firstUnit) return null;
  return (
    <>
      <UnitSection unit={firstUnit} onOpen={onOpen} />
      <Deferred>
        <UnitList units={laterUnits} onOpen={onOpen} />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  section: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.xl },
  row: { flexDirection: 'row', gap: SPACING.md },
});
