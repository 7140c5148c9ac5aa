import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

export function StartButton(): ReactNode {
  return <Button label="Start" icon={Play} onPress={() => router.navigate('/exercises')} />;
}
