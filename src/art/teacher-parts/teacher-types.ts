export type TeacherPose = 'idle' | 'talk' | 'think' | 'cheer' | 'wave';

export type TeacherMouth = 'closed' | 'small' | 'wide' | 'round';
