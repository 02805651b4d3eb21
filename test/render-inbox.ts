import { screen } from '@testing-library/react-native';

import { buildConversation, buildEmployee, buildMember, buildNumber } from './factories';
import { renderApp } from './render-app';

export const dana = buildConversation({
  contact: { id: 'contact-1', name: 'Dana Whitfield', company: '' },
});

export function buildPage(results, nextCursor = null) {
  return { results, nextCursor };
}

export function getDanaRow() {
  return screen.getByRole('button', { name: /^Dana Whitfield/ });
}

/** Every filter responds with `conversations`. */
export function renderInbox(conversations, responses = {}) {
  return renderApp('/messages', {
    responses: {
      'GET /numbers': [buildNumber()],
      'GET /members': [buildMember(), buildEmployee()],
      'GET /conversations': buildPage(conversations),
      ...responses,
    },
  });
}
