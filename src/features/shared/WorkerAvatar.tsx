import type { ReactNode } from 'react';

import type { NamedWorker } from '../../domain/workers/workerNames';
import { getInitials } from '../../domain/workers/workerNames';
import { Avatar } from '../../ui/Avatar';
import type { Tone } from '../../ui/theme';

const AVATAR_TONES: readonly Tone[] = ['primary', 'info', 'tertiary', 'warning'];

export function WorkerAvatar({ worker }: { worker: Omit<NamedWorker, 'id'> }): ReactNode {
  const tone = AVATAR_TONES[worker.number % AVATAR_TONES.length] ?? 'primary';
  return <Avatar initials={getInitials(worker.name)} tone={tone} />;
}
