import type { Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../components/theme';
import type { Unit } from '../../content/content-schema';
import { ChallengeTile } from './challenge-tile';
import { TopicTile } from './topic-tile';
import type { TileEntry } from './unit-sections';

interface TileRowProps {
  unit: Unit;
  entries: TileEntry[];
  onOpen: (href: Href) => void;
}

export const TileRow = memo(function TileRow({ unit, entries, onOpen }: TileRowProps): ReactElement {
  return (
    <View style={styles.row}>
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
  );
});

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md },
});
