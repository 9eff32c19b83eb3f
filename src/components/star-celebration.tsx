import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { MotiView } from './moti-view';
import { formatStarCount, Stars } from './stars';
import { Text } from './text';
import { BORDER_WIDTH, COLORS, RADII, SPACING } from './theme';
import { useAnnouncement } from './use-announcement';
import { useInitialFeedback } from './use-initial-feedback';

const HEADING = 'You earned a new star!';
const PARTICLE_COUNT = 8;
const BURST_RADIUS = 56;
const BURST_DELAY_MS = 300;

function StarBurst(): ReactElement {
  return (
    <View style={styles.burst}>
      {range(PARTICLE_COUNT).map((index) => {
        const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
        return (
          <MotiView
            key={index}
            from={{ opacity: 1, translateX: 0, translateY: 0 }}
            animate={{
              opacity: 0,
              translateX: Math.cos(angle) * BURST_RADIUS,
              translateY: Math.sin(angle) * BURST_RADIUS,
            }}
            transition={{ type: 'timing', duration: 900, delay: BURST_DELAY_MS }}
            style={styles.particle}
          >
            <Icon name="star-fill" size={16} color={COLORS.star} />
          </MotiView>
        );
      })}
      <MotiView
        from={{ scale: 0, rotate: '-140deg' }}
        animate={{ scale: 1, rotate: '0deg' }}
        transition={{ type: 'spring', damping: 9, stiffness: 140, mass: 1, delay: BURST_DELAY_MS }}
      >
        <Icon name="star-fill" size={52} color={COLORS.star} />
      </MotiView>
    </View>
  );
}

/** A banner that plays the star feedback on mount. starCount is the topic's, with the new star. */
export function StarCelebration({ starCount }: { starCount?: number }): ReactElement {
  useInitialFeedback('star');
  useAnnouncement(starCount === undefined ? HEADING : `${HEADING} ${formatStarCount(starCount)}.`);

  return (
    <View style={styles.banner}>
      <StarBurst />
      <View style={styles.details}>
        <Text variant="button" color={COLORS.textOnGold}>
          {HEADING}
        </Text>
        {starCount !== undefined && <Stars starCount={starCount} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.gold,
    backgroundColor: COLORS.goldTint,
  },
  burst: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute' },
  details: { flexShrink: 1, gap: 2 },
});
