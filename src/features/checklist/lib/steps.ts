import type { Href } from 'expo-router';

import type { ChecklistProgress } from '@/src/api/checklist';
import { NUMBER_SOURCES } from '@/src/features/numbers/lib/number-sources';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import type { IconName } from '@/src/shared/ui/Icon';

export interface Step {
  icon: IconName;
  title: string;
  /** `waiting` depends on a carrier, and `blocked` on an earlier step. */
  status: 'todo' | 'waiting' | 'blocked' | 'done';
  description: string;
  /** What a press opens. `add-number` is the choice between a new number and a port. */
  destination?: Href | 'add-number';
}

type StepState = Omit<Step, 'icon' | 'title'>;

function getNumberState({ hasNumber, unfinishedPort: port }: ChecklistProgress): StepState {
  if (hasNumber) return { status: 'done', description: 'Customers have a number to call' };
  if (!port) {
    return {
      status: 'todo',
      description: 'Pick a new one, or bring your own',
      destination: 'add-number',
    };
  }
  const number = formatPhoneNumber(port.e164);
  const destination = { pathname: '/ports/[id]', params: { id: port.id } } as const;
  if (port.state === 'rejected') {
    const description = `${number} wasn’t moved. See why and resubmit.`;
    return { status: 'todo', description, destination };
  }
  if (port.state === 'completed') {
    return { status: 'todo', description: `${number} has moved. Pay to turn it on.`, destination };
  }
  return { status: 'waiting', description: `${number} is moving to Deskbell`, destination };
}

function getTeamState({ hasTeammate }: ChecklistProgress): StepState {
  if (hasTeammate) return { status: 'done', description: 'Add more people from the Team tab' };
  return {
    status: 'todo',
    description: 'Everyone answers on their own phone',
    destination: '/members/invite',
  };
}

function getReceptionistState(progress: ChecklistProgress): StepState {
  const { hasRoutedMenu, hasNumber, unfinishedPort, firstMenuId } = progress;
  if (hasRoutedMenu) return { status: 'done', description: 'It greets your callers' };
  const isNumberMoving = unfinishedPort !== null && unfinishedPort.state !== 'rejected';
  if (!hasNumber && !isNumberMoving) {
    return { status: 'blocked', description: 'Needs a number to answer' };
  }
  if (firstMenuId) {
    return {
      status: 'todo',
      description: 'Choose the number it answers',
      destination: { pathname: '/menus/[id]', params: { id: firstMenuId } },
    };
  }
  return {
    status: 'todo',
    description: 'Greet callers and route their calls',
    destination: '/menus/new',
  };
}

function getTextState(progress: ChecklistProgress): StepState {
  const { hasSentText, hasActiveNumber, hasNumber, unfinishedPort } = progress;
  if (hasSentText) return { status: 'done', description: 'Replies arrive in Messages' };
  if (hasActiveNumber) {
    return {
      status: 'todo',
      description: 'Try it with your own mobile number',
      destination: '/conversations/new',
    };
  }
  if (hasNumber) {
    const description = 'Your number is suspended. Pay to restore it.';
    return { status: 'blocked', description, destination: '/billing' };
  }
  if (unfinishedPort) {
    return {
      status: 'blocked',
      description: 'Needs an active number. You can get a temporary one.',
      destination: NUMBER_SOURCES.new.route,
    };
  }
  return { status: 'blocked', description: 'Needs a number to text from' };
}

export function buildSteps(progress: ChecklistProgress): Step[] {
  const isPorting = !progress.hasNumber && progress.unfinishedPort !== null;
  return [
    {
      icon: 'phone-plus-outline',
      title: isPorting ? 'Move your number' : 'Choose a number',
      ...getNumberState(progress),
    },
    { icon: 'account-plus-outline', title: 'Invite your team', ...getTeamState(progress) },
    {
      icon: 'room-service-outline',
      title: 'Add a receptionist',
      ...getReceptionistState(progress),
    },
    { icon: 'message-text-outline', title: 'Send your first text', ...getTextState(progress) },
  ];
}

export function countSteps(steps: Step[], status: Step['status']): number {
  return steps.filter((step) => step.status === status).length;
}

/** Returns the first step that the owner can do now. */
export function findNextStep(steps: Step[]): Step | undefined {
  return steps.find((step) => step.status === 'todo');
}

export function describeNextStep(steps: Step[]): string {
  const nextStep = findNextStep(steps);
  return nextStep ? `Next: ${nextStep.title}` : 'Waiting for your number';
}
