export const GUIDE_CATEGORIES = ['study', 'life'] as const;

export type GuideCategory = (typeof GUIDE_CATEGORIES)[number];

type Guide = {
  category: GuideCategory;
  endsWithBell: boolean;
  /** Seconds per step, in playback order. A step is its spoken text and the silence after it. */
  steps: Record<string, number>;
};

export const GUIDES = {
  beforeStudying: {
    category: 'study',
    endsWithBell: true,
    steps: {
      opening: 15,
      breath: 15,
      resistance: 20,
      acceptance: 15,
      task: 20,
      rehearsal: 20,
      closing: 15,
    },
  },
  beforeExam: {
    category: 'study',
    endsWithBell: true,
    steps: {
      opening: 15,
      feet: 15,
      breath: 20,
      nerves: 20,
      acceptance: 15,
      hands: 15,
      firstQuestion: 20,
      hardQuestion: 20,
      silence: 25,
      closing: 15,
    },
  },
  studyBreak: {
    category: 'study',
    endsWithBell: true,
    steps: {
      opening: 15,
      distance: 25,
      face: 15,
      shoulders: 20,
      neck: 25,
      hands: 20,
      sounds: 25,
      acceptance: 20,
      silence: 35,
      needs: 25,
      closing: 15,
    },
  },
  afterResult: {
    category: 'study',
    endsWithBell: true,
    steps: {
      opening: 15,
      seat: 20,
      emotion: 25,
      body: 30,
      comparison: 30,
      perspective: 25,
      effort: 25,
      friend: 25,
      kindness: 25,
      silence: 40,
      plan: 25,
      closing: 15,
    },
  },
  morning: {
    category: 'life',
    endsWithBell: true,
    steps: {
      opening: 15,
      light: 20,
      breath: 20,
      energy: 20,
      day: 20,
      priority: 25,
      anticipation: 20,
      silence: 25,
      closing: 15,
    },
  },
  overload: {
    category: 'life',
    endsWithBell: true,
    steps: {
      opening: 15,
      breath: 20,
      sight: 25,
      touch: 25,
      jaw: 20,
      books: 25,
      shelf: 40,
      arms: 25,
      counting: 50,
      silence: 40,
      task: 30,
      support: 30,
      closing: 15,
    },
  },
  loneliness: {
    category: 'life',
    endsWithBell: true,
    steps: {
      opening: 20,
      breath: 30,
      acceptance: 25,
      location: 25,
      senses: 35,
      person: 30,
      company: 45,
      wishForPerson: 30,
      others: 30,
      wishForSelf: 30,
      silence: 50,
      contact: 30,
      room: 25,
      closing: 15,
    },
  },
  sleep: {
    category: 'life',
    endsWithBell: false,
    steps: {
      opening: 20,
      day: 20,
      acceptance: 20,
      breath: 35,
      eyes: 30,
      jaw: 30,
      shoulders: 30,
      arms: 30,
      belly: 35,
      back: 30,
      legs: 35,
      feet: 35,
      thoughts: 40,
      library: 30,
      lamps: 50,
      silence: 55,
      stillness: 45,
      closing: 30,
    },
  },
} satisfies Record<string, Guide>;

export type GuideId = keyof typeof GUIDES;

export const GUIDE_IDS = Object.keys(GUIDES) as GuideId[];

export function listGuideIds(category: GuideCategory): GuideId[] {
  return GUIDE_IDS.filter((guideId) => GUIDES[guideId].category === category);
}
