import { useLocalSearchParams } from 'expo-router';

import { exercises, type Exercise } from '@rules/exercises';

/** Returns the route's `exercise` parameter, or undefined when it names no exercise. */
export function useExerciseParam(): Exercise | undefined {
  const params = useLocalSearchParams<{ exercise: string }>();
  return exercises.find((exercise) => exercise === params.exercise);
}
