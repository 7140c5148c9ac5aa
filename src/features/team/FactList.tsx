import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { IconSource } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

export interface Fact {
  icon: IconSource;
  title: string;
  subtitle: string;
}

/** A card of short explanations. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Card variant="list">
      {facts.map(({ icon, title, subtitle }) => (
        <ListRow key={title} title={title} subtitle={subtitle} leading={<IconTile icon={icon} />} />
      ))}
    </Card>
  );
}
