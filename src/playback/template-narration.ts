import { SHARED_NARRATION } from '../../assets/shared-narration';
import { TOPIC_MEDIA } from '../../assets/topic-media';
import type { TopicMedia } from '../content/topic-media';
import { getTemplateTopicId } from '../domain/practice-set';
import type { Template } from '../domain/template';
import { planClip, type ClipPlan, type ClipSegment } from '../narration/plan-clip';
import type { Voice } from './voice-provider';

export type NarratedTemplate = Pick<Template, 'id' | 'variableWords'>;

function getTopicMedia(template: NarratedTemplate): TopicMedia {
  const media = TOPIC_MEDIA[getTemplateTopicId(template.id)];
  if (!media) throw new Error(`TOPIC_MEDIA has no entry for the topic of template ${template.id}`);
  return media;
}

/** Throws when the topic's media or a fragment is missing. */
export function planTemplateClip(template: NarratedTemplate, segments: readonly ClipSegment[]): ClipPlan {
  return planClip(segments, {
    variableWords: template.variableWords,
    topicIndex: getTopicMedia(template).loadNarrationIndex(),
    sharedIndex: SHARED_NARRATION.loadNarrationIndex(),
  });
}

export async function loadTemplateAudio(
  template: NarratedTemplate,
  voice: Voice,
): Promise<{ topicAudio: Uint8Array; sharedAudio: Uint8Array }> {
  const [topicAudio, sharedAudio] = await Promise.all([
    voice.readTopicAudio(getTopicMedia(template).narrationAudio),
    voice.readSharedAudio(SHARED_NARRATION.narrationAudio),
  ]);
  return { topicAudio, sharedAudio };
}

/** Loads the audio, then evaluates the fragment indexes, so that the first clip of a topic starts as fast as later ones. */
export async function preloadNarration(template: NarratedTemplate, voice: Voice): Promise<void> {
  await loadTemplateAudio(template, voice);
  getTopicMedia(template).loadNarrationIndex();
  SHARED_NARRATION.loadNarrationIndex();
}
