export const TEACHER_POSES = ['idle', 'talk', 'think', 'cheer', 'wave'] as const;
export const TEACHER_MOUTHS = ['closed', 'small', 'wide', 'round'] as const;

export type TeacherPose = (typeof TEACHER_POSES)[number];
export type TeacherMouth = (typeof TEACHER_MOUTHS)[number];
