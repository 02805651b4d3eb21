import { yupResolver } from '@hookform/resolvers/yup';
import { Fragment, useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import type { MenuOption } from '@/src/api/menus';
import { RowError } from '@/src/shared/forms/RowError';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useTargetDirectory } from '../hooks/useTargetDirectory';
import { keyTextSchema } from '../lib/forms';
import { listFreeKeys, sortOptions, type MenuDraft, type MenuKey } from '../lib/menu-draft';
import { describeTarget } from '../lib/targets';
import { AddRow } from './AddRow';
import { KeyPicker } from './KeyPicker';
import { KeyTextChoice } from './KeyTextChoice';
import { TargetSheet } from './TargetSheet';

interface MenuKeysSectionProps {
  options: MenuOption[];
  errors: FieldErrors<MenuDraft>['options'];
  onChange: (options: MenuOption[]) => void;
}

export function MenuKeysSection({ options, errors, onChange }: MenuKeysSectionProps) {
  const directory = useTargetDirectory();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [selectedKey, setSelectedKey] = useState<MenuKey>('1');
  const selectedOption = options.find(({ key }) => key === selectedKey);
  const otherOptions = options.filter((option) => option !== selectedOption);
  const freeKeys = listFreeKeys(options);
  const [nextFreeKey] = freeKeys;
  // Held outside the sheet, whose children unmount during an incoming call.
  const textForm = useForm({
    resolver: yupResolver(keyTextSchema),
    values: { body: selectedOption?.target.body ?? '' },
  });

  function openSheet(key: MenuKey): void {
    setSelectedKey(key);
    setIsSheetVisible(true);
  }

  function replaceSelectedOption(option: MenuOption): void {
    onChange(sortOptions([...otherOptions, option]));
  }

  function changeKey(key: MenuKey): void {
    if (selectedOption) replaceSelectedOption({ ...selectedOption, key });
    setSelectedKey(key);
  }

  function selectText(body: string): void {
    replaceSelectedOption({ key: selectedKey, target: { type: 'text', id: null, body } });
    setIsSheetVisible(false);
  }

  function removeSelectedOption(): void {
    onChange(otherOptions);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListGroup label="When they press">
        {options.map(({ key, target }, index) => {
          const { title, subtitle } = describeTarget(target, directory);
          const { key: keyError, target: targetError } = errors?.[index] ?? {};
          const error = keyError?.message ?? targetError?.body?.message ?? targetError?.message;
          return (
            <Fragment key={key}>
              <ListRow
                title={title}
                subtitle={subtitle}
                aria-label={`Key ${key}: ${title}, ${subtitle}`}
                leading={<IconTile text={key} tone={error ? 'error' : 'solid'} />}
                chevron
                onPress={() => openSheet(key)}
              />
              <RowError message={error} />
            </Fragment>
          );
        })}
        {nextFreeKey && <AddRow label="Add a key" onPress={() => openSheet(nextFreeKey)} />}
      </ListGroup>
      <TargetSheet
        visible={isSheetVisible}
        title={`When they press ${selectedKey}`}
        subtitle="Choose the key, then what it does."
        header={<KeyPicker value={selectedKey} freeKeys={freeKeys} onChange={changeKey} />}
        footer={
          selectedOption && (
            <Button
              label={`Remove key ${selectedKey}`}
              variant="destructiveTonal"
              onPress={removeSelectedOption}
            />
          )
        }
        value={selectedOption?.target}
        onSelect={(target) => replaceSelectedOption({ key: selectedKey, target })}
        onClose={() => setIsSheetVisible(false)}
      >
        <KeyTextChoice
          menuKey={selectedKey}
          form={textForm}
          body={selectedOption?.target.body}
          onSelect={selectText}
        />
      </TargetSheet>
    </>
  );
}
