import type { ReactElement } from 'react';

import type { Call } from '@/src/api/types';

import { getCallSubject } from '../lib/memo-subject';
import { MemoSection } from './MemoSection';

export function CallMemos({ call }: { call: Call }): ReactElement {
  return <MemoSection subject={getCallSubject(call)} />;
}
