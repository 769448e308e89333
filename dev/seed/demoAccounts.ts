export type AccountProfile = {
  role: 'learner' | 'coach';
  nickname: string;
  isPublicProfile?: boolean;
  yearsPlaying?: number;
  yearsCoaching?: number;
  bio?: string;
};

export type DemoAccount = {email: string; profile: AccountProfile};

export const demoLearner: DemoAccount = {
  email: 'learner@throughline.test',
  profile: {role: 'learner', nickname: 'Demo Learner', yearsPlaying: 3},
};

export const demoCoach: DemoAccount = {
  email: 'coach@throughline.test',
  profile: {
    role: 'coach',
    nickname: 'Demo Coach',
    isPublicProfile: true,
    yearsPlaying: 22,
    yearsCoaching: 12,
    bio: 'Full swing and short game. Send one face-on and one down-the-line video, and get one thing to work on.',
  },
};

export const rangeCoach: DemoAccount = {
  email: 'range@throughline.test',
  profile: {
    role: 'coach',
    nickname: 'Range Coach',
    isPublicProfile: true,
    yearsPlaying: 15,
    yearsCoaching: 6,
    bio: 'Set-up, posture and practice plans for new golfers.',
  },
};
