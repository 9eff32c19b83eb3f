import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TeacherPose } from '../../art/teacher';
import { Backdrop } from '../../components/backdrop';
import { Card } from '../../components/card';
import { Teacher } from '../../components/teacher';
import { SPACING } from '../../components/theme';

/** Height in dp, at font scale 1, of everything on the screen except the picture. */
const RESERVED_HEIGHT = 456;
const TEACHER_SIZE_PER_FREE_HEIGHT = 0.7;
const MAX_TEACHER_SIZE_PER_WINDOW_HEIGHT = 0.22;
const MIN_TEACHER_SIZE = 60;

interface TeacherCardProps {
  pose: TeacherPose;
  children: ReactNode;
}

/** Takes the unused height of the screen. It omits the picture when that height is too small. */
export function TeacherCard({ pose, children }: TeacherCardProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT * Math.max(1, fontScale);
  const teacherSize = Math.min(
    freeHeight * TEACHER_SIZE_PER_FREE_HEIGHT,
    height * MAX_TEACHER_SIZE_PER_WINDOW_HEIGHT,
  );
  return (
    <Card variant="parent" style={styles.card}>
      {teacherSize >= MIN_TEACHER_SIZE && (
        <Backdrop backdropId="meadow" style={styles.picture}>
          <Teacher pose={pose} size={teacherSize} />
        </Backdrop>
      )}
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: 0, overflow: 'hidden' },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', paddingVertical: SPACING.sm },
  content: { gap: SPACING.sm, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.sm },
});
