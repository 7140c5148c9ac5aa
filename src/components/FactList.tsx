import type { ReactNode } from 'react';

import { Card } from './Card';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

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
