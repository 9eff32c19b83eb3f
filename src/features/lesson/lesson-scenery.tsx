import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { BackdropArt } from '../../art/backdrops';
import { prefixSvgIds } from '../../art/svg';
import type { TeacherPose } from '../../art/teacher';
import { Teacher } from '../../components/teacher';
import { getWidth, OVERLAY_BOUNDS, TEACHER_BOUNDS } from '../../scene';
import type { LessonLayout } from './lesson-layout';

interface SceneryProps {
  backdrop: BackdropArt;
  layout: LessonLayout;
}

const SceneryImage = memo(function SceneryImage({ svg }: { svg: string }): ReactElement {
  return <SvgXml xml={prefixSvgIds(svg, useId())} width="100%" height="100%" />;
});

/** Continues the video to the screen's edges: flat colours above and below, mirrored scenery at the sides. */
export function VideoSurround({ backdrop, layout: { video, scale } }: SceneryProps): ReactElement {
  const groundTop = video.top + OVERLAY_BOUNDS.top * scale;
  // Each side image overlaps the video by 1 dp, so that rounding leaves no gap.
  const sideLefts = video.left > 0 ? [video.left - video.width + 1, video.left + video.width - 1] : [];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.surround, { backgroundColor: backdrop.skyColor }]}
    >
      <View style={[StyleSheet.absoluteFill, { top: groundTop, backgroundColor: backdrop.groundColor }]} />
      {sideLefts.map((left) => (
        <View key={left} style={[styles.positioned, styles.mirrored, video, { left }]}>
          <SceneryImage svg={backdrop.scenerySvg} />
        </View>
      ))}
    </View>
  );
}

/** The video's scenery and teacher, shown while the video has no frame to display. */
export function VideoPoster({
  backdrop,
  layout: { video, scale },
  pose,
}: SceneryProps & { pose: TeacherPose }): ReactElement {
  return (
    <View aria-hidden style={[styles.positioned, video]}>
      <SceneryImage svg={backdrop.scenerySvg} />
      <View
        style={[styles.positioned, { left: TEACHER_BOUNDS.left * scale, top: TEACHER_BOUNDS.top * scale }]}
      >
        <Teacher pose={pose} size={getWidth(TEACHER_BOUNDS) * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surround: { overflow: 'hidden' },
  positioned: { position: 'absolute', pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
