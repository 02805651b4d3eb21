import { fireEvent, screen } from '@testing-library/react-native';

import { buildConversation, buildEmployee, buildMember, buildNumber } from './factories';
import { pressButton, renderApp } from './render-app';
import { buildTimelinePage } from './timeline-factories';

export const CONVERSATION_PATH = '/conversations/conversation-1';

/** `conversation` overrides fields of the default one; `entries` is its only timeline page. */
export function renderConversation({
  conversation = {},
  entries = [],
  responses = {},
  ...options
} = {}) {
  return renderApp(CONVERSATION_PATH, {
    responses: {
      'GET /numbers': [buildNumber()],
      [`GET ${CONVERSATION_PATH}`]: buildConversation(conversation),
      [`GET ${CONVERSATION_PATH}/timeline`]: buildTimelinePage(entries),
      ...responses,
    },
    ...options,
  });
}

/** The business has the owner Maya and the employee Theo, unless `members` says otherwise. */
export function renderTeamConversation({
  members = [buildMember(), buildEmployee()],
  responses = {},
  ...options
} = {}) {
  return renderConversation({ responses: { 'GET /members': members, ...responses }, ...options });
}

export function typeText(text) {
  fireEvent.changeText(screen.getByLabelText('Text message'), text);
}

export async function sendText(text) {
  typeText(text);
  await pressButton('Send');
}
