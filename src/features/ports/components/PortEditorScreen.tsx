import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Port } from '@/src/api/ports';
import { EditorPlaceholder } from '@/src/shared/components/EditorPlaceholder';
import { Banner } from '@/src/shared/feedback/Banner';
import { useToast } from '@/src/shared/feedback/ToastProvider';

import { usePort } from '../hooks/usePorts';
import { PortForm } from './PortForm';

const TITLE = 'Edit request';

export function PortEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const portQuery = usePort(id);
  if (!portQuery.data) return <EditorPlaceholder title={TITLE} query={portQuery} />;
  return <PortEditor loadedPort={portQuery.data} />;
}

function PortEditor({ loadedPort }: { loadedPort: Port }): ReactElement {
  // The port leaves the state `rejected` while the resubmission is still in flight.
  const [port] = useState(loadedPort);
  const showToast = useToast();
  if (port.state !== 'rejected') return <Redirect href={`/ports/${port.id}`} />;
  return (
    <PortForm
      title={TITLE}
      port={port}
      banner={<Banner tone="error" title="What to fix" message={port.rejectReason} />}
      onSubmitted={() => {
        router.dismissTo(`/ports/${port.id}`);
        showToast('Request resubmitted');
      }}
    />
  );
}
