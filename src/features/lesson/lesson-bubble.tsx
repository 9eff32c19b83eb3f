import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { MotiView } from '../../components/moti-view';
import { RichText } from '../../components/rich-text';
import { SpeechBubble } from '../../components/speech-bubble';
import { Sprite } from '../../components/sprite';
import { Text } from '../../components/text';
import { COLORS, FONTS } from '../../components/theme';
import { getBubbleMetrics } from './bubble-metrics';
import type { LessonLayout } from './lesson-layout';
import type { LessonPrompt } from './lesson-prompt';

const SPRITE_SIZE_UNITS = 40;
const POP_TRANSITION = { type: 'spring', damping: 16, stiffness: 260, mass: 1 } as const;

interface PromptBubbleProps {
  prompt: LessonPrompt;
  layout: LessonLayout;
  onAction: () => void;
}

/** The bubble cannot grow without covering the video, so its text is as large as fits at every font scale. */
export function CaptionBubble({ text, layout }: { text: string; layout: LessonLayout }): ReactElement {
  const { padding, captionStyle } = getBubbleMetrics(layout.bubble);
  return (
    <View style={[styles.area, styles.captionArea, layout.bubble]}>
      <SpeechBubble tailSide="left" style={[styles.captionBubble, padding]}>
        <RichText text={text} allowFontScaling={false} style={[styles.caption, captionStyle]} />
      </SpeechBubble>
    </View>
  );
}

export function PromptBubble({ prompt, layout, onAction }: PromptBubbleProps): ReactElement {
  const { padding, titleStyle, messageStyle, isTall } = getBubbleMetrics(layout.bubble);
  const hasButton = layout.mode !== 'two-rows';
  return (
    <MotiView
      from={{ scale: 0.85 }}
      animate={{ scale: 1 }}
      transition={POP_TRANSITION}
      style={[styles.area, layout.bubble]}
    >
      <SpeechBubble tailSide="left" style={[styles.promptBubble, padding]}>
        <View style={styles.promptText}>
          {!hasButton && <Sprite name={prompt.sprite} size={SPRITE_SIZE_UNITS * layout.scale} />}
          <Text role="heading" variant="heading" align="center" allowFontScaling={false} style={titleStyle}>
            {prompt.title}
          </Text>
          {(isTall || !hasButton) && (
            <Text color={COLORS.textSecondary} align="center" allowFontScaling={false} style={messageStyle}>
              {prompt.message}
            </Text>
          )}
        </View>
        {hasButton && <Button {...prompt.action} size="small" onPress={onAction} />}
      </SpeechBubble>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', justifyContent: 'center', transformOrigin: 'left' },
  captionArea: { pointerEvents: 'none' },
  captionBubble: { minHeight: '70%', justifyContent: 'center' },
  caption: { fontFamily: FONTS.extraBold },
  promptText: { alignItems: 'center', gap: 2 },
  promptBubble: { flexGrow: 1, justifyContent: 'space-evenly' },
});
