import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Deferred } from '../../../components/deferred';
import { NotFoundScreen } from '../../../components/not-found-screen';
import { Screen } from '../../../components/screen';
import { COLORS } from '../../../components/theme';
import { useNavigate } from '../../../components/use-navigate';
import { findTopic } from '../../../content/catalog';
import { ParentHeader } from '../parent-header';
import { IdeaCard } from './idea-card';
import { MissedQuestions } from './missed-questions';
import { TemplateStates } from './template-states';
import { TopicActions } from './topic-actions';
import { TopicTotals } from './topic-totals';

export function TopicDetailScreen(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const navigate = useNavigate();
  const topic = findTopic(topicId);
  if (!topic) return <NotFoundScreen />;

  return (
    <Screen
      key={topic.id}
      backgroundColor={COLORS.parentBackground}
      hasDividers
      header={
        <ParentHeader
          title={topic.title}
          subtitle={topic.subject}
          onBack={() => navigate.dismissTo('/parent')}
        />
      }
      footer={<TopicActions topicId={topic.id} />}
    >
      <IdeaCard topic={topic} />
      <TopicTotals topicId={topic.id} />
      <TemplateStates topic={topic} />
      {/* MissedQuestions opens the attempt log, whose cost grows with the history. */}
      <Deferred>
        <MissedQuestions topicId={topic.id} />
      </Deferred>
    </Screen>
  );
}
