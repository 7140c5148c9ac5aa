export type Equipment = 'none' | 'chair';

export type PhoneHeight = 'floor' | 'knee' | 'hip';

/** The part of a form guide that the pose analysis does not define. */
export interface GuideContent {
  name: string;
  /** The parts of the body that the exercise works. */
  focus: string;
  equipment: Equipment;
  keyPoints: string[];
  mistakes: string[];
  /** What the analysis counts, in the user's words. */
  countingRule: string;
  distanceMinM: number;
  distanceMaxM: number;
  phoneHeight: PhoneHeight;
}
