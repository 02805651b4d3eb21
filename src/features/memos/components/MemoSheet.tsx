import type { ReactElement } from 'react';

import type { Call } from '@/src/api/types';
import type { SheetProps } from '@/src/shared/feedback/Sheet';
import { useToast } from '@/src/shared/feedback/ToastProvider';

import { getCallSubject } from '../lib/memo-subject';
import { MemoEditor } from './MemoEditor';

interface MemoSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  call: Call;
}

/** Adds a memo to `call` from a screen that does not list memos. */
export function MemoSheet({ call, ...sheetProps }: MemoSheetProps): ReactElement {
  const showToast = useToast();
  return (
    <MemoEditor
      {...sheetProps}
      subject={getCallSubject(call)}
      onSaved={() => showToast('Memo added')}
    />
  );
}
