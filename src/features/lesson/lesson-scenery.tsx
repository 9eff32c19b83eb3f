import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackdropId } from '../../art/backdrop-ids';
import { getBackdropColors } from '../../art/backdrops';
import type { TeacherPose } from '../../art/teacher';
import { Landscape } from '../../components/backdrop';
import { Teacher } from '../../components/teacher';
import { COLORS, RADII } from '../../components/theme';
import { getCenter, getWidth, TEACHER_BOUNDS } from '../../scene';
import { isVideoInset, type LessonLayout } from './lesson-layout';

const VIDEO_BORDER_WIDTH = 4;

interface SceneryProps {
  backdropId: BackdropId;
  layout: LessonLayout;
}

/**
 * Continues the video's sky and ground to the screen's edges. The video's side edges are not flat colours,
 * so a video that is narrower than the screen gets a border.
 */
export function VideoSurround({ backdropId, layout }: SceneryProps): ReactElement {
  const { skyColor, groundColor } = getBackdropColors(backdropId);
  const { video, scale } = layout;
  const groundTop = video.top + getCenter(TEACHER_BOUNDS).y * scale;
  const borderInset = video.left - VIDEO_BORDER_WIDTH;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: skyColor }]}>
      <View style={[StyleSheet.absoluteFill, { top: groundTop, backgroundColor: groundColor }]} />
      {isVideoInset(layout) && (
        <View
          style={[
            styles.border,
            { top: video.top - VIDEO_BORDER_WIDTH, left: borderInset, right: borderInset },
          ]}
        />
      )}
    </View>
  );
}

/** The video's scenery and teacher, shown while the video has no frame to display. */
export function VideoPoster({
  backdropId,
  layout: { video, scale },
  pose,
}: SceneryProps & { pose: TeacherPose }): ReactElement {
  const { groundColor } = getBackdropColors(backdropId);
  return (
    <View aria-hidden style={[styles.positioned, video, { backgroundColor: groundColor }]}>
      <Landscape backdropId={backdropId} />
      <View
        style={[styles.positioned, { left: TEACHER_BOUNDS.left * scale, top: TEACHER_BOUNDS.top * scale }]}
      >
        <Teacher pose={pose} size={getWidth(TEACHER_BOUNDS) * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  border: {
    position: 'absolute',
    bottom: -RADII.sheet,
    borderWidth: VIDEO_BORDER_WIDTH,
    borderRadius: RADII.sheet + VIDEO_BORDER_WIDTH,
    borderColor: COLORS.card,
  },
  positioned: { position: 'absolute', pointerEvents: 'none' },
});
