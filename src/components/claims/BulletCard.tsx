import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';

export function BulletCard({ texts }: { texts: readonly string[] }): ReactNode {
  return (
    <Card>
      {texts.map((text) => (
        <ListItem key={text}>
          <AppText>{text}</AppText>
        </ListItem>
      ))}
    </Card>
  );
}
