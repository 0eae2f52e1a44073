import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';

/** Fields that are seldom needed, behind one tap. */
export function Collapsed({
  label,
  open,
  children,
}: {
  label: string;
  open?: boolean;
  children: ReactNode;
}): ReactElement {
  const [wasOpened, setWasOpened] = useState(false);
  if (open || wasOpened) return <>{children}</>;
  return (
    <Inline>
      <Button kind="plain" icon="plus" label={label} onPress={() => setWasOpened(true)} />
    </Inline>
  );
}
