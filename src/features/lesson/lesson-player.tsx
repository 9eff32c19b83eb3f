import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackdropId } from '../../art/backdrop-ids';
import { Confetti } from '../../components/confetti';
import { StarCelebration } from '../../components/star-celebration';
import { SPACING } from '../../components/theme';
import { useAnnouncement } from '../../components/use-announcement';
import type { Lesson } from '../../content/content-schema';
import type { TopicMedia } from '../../content/topic-media';
import { MAX_STAR_COUNT } from '../../domain/mastery';
import { KeepAwake } from '../../playback/keep-awake';
import { usePlayer } from '../../playback/use-player';
import { useAppSelector } from '../../store/hooks';
import { selectCaptionsOn, selectSoundOn } from '../../store/selectors/profile';
import { DoubleTapGuard } from '../shell/double-tap-guard';
import { CaptionBubble, PromptBubble } from './lesson-bubble';
import { LessonControls } from './lesson-controls';
import type { LessonLayout } from './lesson-layout';
import { PROMPTS_BY_PHASE } from './lesson-prompt';
import { LessonVideo } from './lesson-video';
import { loadCaptions } from './load-captions';
import { ResumeNotice } from './resume-notice';
import { useLessonPlayback } from './use-lesson-playback';

interface LessonPlayerProps {
  lesson: Lesson;
  media: TopicMedia;
  backdropId: BackdropId;
  layout: LessonLayout;
  onPractise: () => void;
  onError: () => void;
}

export function LessonPlayer(props: LessonPlayerProps): ReactElement {
  const { lesson, media, backdropId, layout, onPractise, onError } = props;
  const areCaptionsVisible = useAppSelector((state) => selectCaptionsOn(state) || !selectSoundOn(state));
  const [captions] = useState(() => loadCaptions(media, lesson.id));
  const player = usePlayer(media.video);
  const playback = useLessonPlayback(player, lesson, captions);
  const { phase, startSec } = playback;
  const prompt = PROMPTS_BY_PHASE[phase];
  const handleAction = phase === 'ended' ? onPractise : playback.togglePlayback;

  useAnnouncement(prompt?.title);
  useEffect(() => {
    if (phase === 'failed') onError();
  }, [phase, onError]);

  function renderBubble(): ReactElement | null {
    if (prompt) return <PromptBubble prompt={prompt} layout={layout} onAction={handleAction} />;
    if (phase === 'loading') return <CaptionBubble text="Getting ready…" layout={layout} />;
    return areCaptionsVisible && playback.captionText !== '' ? (
      <CaptionBubble text={playback.captionText} layout={layout} />
    ) : null;
  }

  return (
    <>
      {/* At a cue, a child who counts on the picture with a finger must not start the solution. */}
      <LessonVideo
        player={player}
        backdropId={backdropId}
        layout={layout}
        hasStarted={playback.hasStarted}
        isPressable={!prompt}
        onPress={playback.togglePlayback}
      />
      {renderBubble()}
      <LessonControls lesson={lesson} playback={playback} layout={layout} onAction={handleAction} />
      {startSec > 0 && <ResumeNotice startSec={startSec} header={layout.header} />}
      {phase === 'ended' && playback.hasEarnedStar && (
        <View style={[styles.celebration, layout.content]}>
          <StarCelebration starCount={MAX_STAR_COUNT} />
        </View>
      )}
      {phase === 'ended' && <Confetti />}
      {(phase === 'playing' || phase === 'cue') && <KeepAwake />}
      <DoubleTapGuard viewKey={phase} />
    </>
  );
}

const styles = StyleSheet.create({
  celebration: { position: 'absolute', justifyContent: 'flex-end', padding: SPACING.sm },
});
