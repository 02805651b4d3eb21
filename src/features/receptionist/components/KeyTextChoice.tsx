import { useState } from 'react';

import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';

import { useTargetDescription } from '../hooks/useTargetDescription';
import { KeyTextSheet, type KeyTextSheetProps } from './KeyTextSheet';

interface KeyTextChoiceProps extends Pick<KeyTextSheetProps, 'menuKey' | 'form'> {
  /** Undefined unless the key texts the caller. */
  body: string | undefined;
  onSelect: (body: string) => void;
}

export function KeyTextChoice({ menuKey, form, body, onSelect }: KeyTextChoiceProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, subtitle, icon } = useTargetDescription({ type: 'text', id: null, body });

  function selectText(text: string): void {
    setIsSheetVisible(false);
    onSelect(text);
  }

  return (
    <>
      <ListGroup>
        <ChoiceRow
          role="radio"
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} />}
          checked={body !== undefined}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <KeyTextSheet
        visible={isSheetVisible}
        menuKey={menuKey}
        form={form}
        onSubmit={selectText}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
