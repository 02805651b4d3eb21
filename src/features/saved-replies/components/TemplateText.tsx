import type { ReactElement } from 'react';

import { Text } from '@/src/shared/ui/Text';

import { splitTemplate } from '../lib/placeholders';

interface TemplateTextProps {
  template: string;
  numberOfLines: number;
}

/** A row subtitle that shows a reply's body with its placeholders emphasized. */
export function TemplateText({ template, numberOfLines }: TemplateTextProps): ReactElement {
  return (
    <Text variant="detail" color="textSecondary" numberOfLines={numberOfLines}>
      {splitTemplate(template).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="detail" color="primary" weight="bold">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
