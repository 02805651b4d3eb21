/** An inbound text, unless `message` says otherwise. */
export function buildTextEntry(body, { message = {}, ...overrides } = {}) {
  return {
    id: body,
    conversationId: 'conversation-1',
    version: 1,
    kind: 'message',
    occurredAt: '2027-01-04T17:00:00Z',
    actorId: null,
    actorName: null,
    assigneeId: null,
    assigneeName: null,
    call: null,
    note: null,
    message: {
      direction: 'in',
      origin: 'customer',
      body,
      attachments: [],
      state: 'received',
      failureReason: null,
      isPossibleOptOut: false,
      ...message,
    },
    ...overrides,
  };
}

/** A delivered text by the owner. */
export function buildOutboundEntry(body, { message = {}, ...overrides } = {}) {
  return buildTextEntry(body, {
    actorId: 'member-maya',
    actorName: 'Maya Chen',
    message: { direction: 'out', origin: 'member', state: 'delivered', ...message },
    ...overrides,
  });
}

/** An event by the owner, such as 'marked_done'. */
export function buildEventEntry(kind, overrides = {}) {
  return { ...buildOutboundEntry(kind), kind, message: null, ...overrides };
}

/** A team note by the owner. */
export function buildNoteEntry(body, { mentionedIds = [], ...overrides } = {}) {
  return buildEventEntry('note', { id: body, note: { body, mentionedIds }, ...overrides });
}

export function buildTimelinePage(results, cursors = {}) {
  return { results, nextCursor: null, previousCursor: null, ...cursors };
}
