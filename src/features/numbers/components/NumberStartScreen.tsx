import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  ONBOARDING_STEP_COUNT,
  OnboardingHeader,
} from '@/src/features/onboarding/components/OnboardingHeader';
import { OptionCard } from '@/src/shared/forms/OptionCard';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { PageIntro } from '@/src/shared/layout/PageIntro';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { Button } from '@/src/shared/ui/Button';

import { NUMBER_SOURCES, type NumberSource } from '../lib/number-sources';

/** A longer name would push the options out of view on a small phone. */
const MAX_HEADING_NAME_LENGTH = 30;

export function NumberStartScreen(): ReactElement {
  const { name } = useBusiness();
  const headingName = name.length > MAX_HEADING_NAME_LENGTH ? 'your business' : name;
  const [selectedSource, setSelectedSource] = useState<NumberSource>(NUMBER_SOURCES.new);
  return (
    <Screen
      header={<OnboardingHeader step={ONBOARDING_STEP_COUNT} stepCount={ONBOARDING_STEP_COUNT} />}
      footer={
        <>
          <Button label="Continue" onPress={() => router.push(selectedSource.route)} />
          <Button variant="text" label="I’ll do this later" onPress={navigateBack} />
        </>
      }
    >
      <PageIntro title={`How will customers reach ${headingName}?`}>
        Your personal number stays private either way.
      </PageIntro>
      {Object.values(NUMBER_SOURCES).map((source) => (
        <OptionCard
          key={source.route}
          {...source}
          checked={source === selectedSource}
          onPress={() => setSelectedSource(source)}
        />
      ))}
    </Screen>
  );
}
