import type { Equipment } from './guides/guideContent';

export const equipmentLabels: Record<Equipment, string> = { none: 'No equipment', chair: 'Chair' };
