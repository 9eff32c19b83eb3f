import { useFocusEffect } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Caption, Lesson } from '../../content/content-schema';
import { usePlaybackClock } from '../../playback/use-playback-clock';
import { findStepIndex } from '../../scene';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/selectors/progress';
import { lessonPositionChanged } from '../../store/slices/lesson-progress';
import { finishLesson } from './finish-lesson';
import { LessonController, type LessonPhase } from './lesson-controller';
import { getResumePosition } from './lesson-cues';

export interface LessonPlayback {
  phase: LessonPhase;
  /** True in the phases 'playing' and 'loading'. */
  isPlaying: boolean;
  /** False until playback first advances or pauses. */
  hasStarted: boolean;
  timeSec: SharedValue<number>;
  /** The position, rounded down to an integer. */
  elapsedSec: number;
  captionText: string;
  /** The value of elapsedSec when the lesson opened. */
  startSec: number;
  hasEarnedStar: boolean;
  togglePlayback: () => void;
  replayLesson: () => void;
  /** Pauses, and shows the frame at targetSec until endScrub. */
  updateScrub: (targetSec: number) => void;
  /** Seeks, then plays unless the user had paused. */
  endScrub: (targetSec: number) => void;
}

export function useLessonPlayback(
  player: VideoPlayer,
  lesson: Lesson,
  captions: readonly Caption[],
): LessonPlayback {
  const dispatch = useAppDispatch();
  const progress = useAppSelector((state) => selectLessonProgress(state, lesson.id));
  const [start] = useState(() => getResumePosition(lesson, progress));
  const [playerPhase, setPlayerPhase] = useState<LessonPhase>('loading');
  const [phaseAfterScrub, setPhaseAfterScrub] = useState<'playing' | 'paused' | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);
  const [captionIndex, setCaptionIndex] = useState(0);
  const [hasEarnedStar, setHasEarnedStar] = useState(false);
  const clock = usePlaybackClock(playerPhase === 'playing', start.positionSec);
  const controllerRef = useRef<LessonController | null>(null);

  useLayoutEffect(() => {
    function showPosition(positionSec: number): void {
      setElapsedSec(Math.floor(positionSec));
      setCaptionIndex(findStepIndex(captions, positionSec));
    }
    function jumpToPosition(positionSec: number): void {
      clock.setTime(positionSec);
      showPosition(positionSec);
    }
    const controller = new LessonController(player, lesson, {
      onPhaseChange: (newPhase) => {
        setPlayerPhase(newPhase);
        if (newPhase === 'paused' || newPhase === 'cue') setHasStarted(true);
      },
      onTimeUpdate: (positionSec) => {
        if (positionSec !== start.positionSec) setHasStarted(true);
        clock.syncTime(positionSec);
        showPosition(positionSec);
      },
      onSeek: jumpToPosition,
      onCheckpoint: ({ positionSec, cue }) =>
        dispatch(lessonPositionChanged({ lessonId: lesson.id, positionSec, pausedCueId: cue?.id ?? null })),
      onFinish: () => {
        jumpToPosition(lesson.durationSec);
        setHasEarnedStar(dispatch(finishLesson(lesson)));
      },
    });
    controllerRef.current = controller;
    controller.open(start);
    return () => controller.close();
  }, [player, lesson, captions, start, clock, dispatch]);
  useFocusEffect(useCallback(() => () => controllerRef.current?.pause(), []));

  const phase = playerPhase === 'paused' ? (phaseAfterScrub ?? 'paused') : playerPhase;
  const isPlaying = phase === 'playing' || phase === 'loading';

  function replayLesson(): void {
    controllerRef.current?.seekTo(0);
    controllerRef.current?.play();
  }

  function togglePlayback(): void {
    if (isPlaying) controllerRef.current?.pause();
    else if (phase === 'ended') replayLesson();
    else controllerRef.current?.play();
  }

  function updateScrub(targetSec: number): void {
    setPhaseAfterScrub(phase === 'paused' ? 'paused' : 'playing');
    controllerRef.current?.pause();
    controllerRef.current?.previewPosition(targetSec);
  }

  function endScrub(targetSec: number): void {
    setPhaseAfterScrub(null);
    controllerRef.current?.seekTo(targetSec);
    if (phase !== 'paused') controllerRef.current?.play();
  }

  return {
    phase,
    isPlaying,
    hasStarted,
    timeSec: clock.timeSec,
    elapsedSec,
    captionText: captions[captionIndex]?.text ?? '',
    startSec: Math.floor(start.positionSec),
    hasEarnedStar,
    togglePlayback,
    replayLesson,
    updateScrub,
    endScrub,
  };
}
